import fc from 'fast-check';

/** Uniformly distributed, unlike `fc.double`, which is biased toward zero. */
export function createUniformArbitrary(min: number, max: number) {
  const stepCount = 10_000;
  return fc.integer({ min: 0, max: stepCount }).map(step => min + ((max - min) * step) / stepCount);
}
