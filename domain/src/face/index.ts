export * from './contours';
export * from './framing';
export * from './geometry';
export * from './shapes';
