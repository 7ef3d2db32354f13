export * from './names';
export * from './patient';
