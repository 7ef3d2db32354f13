export * from './contours';
export * from './framing';
export * from './shapes';
