export * from './procedures';
export * from './zones';
