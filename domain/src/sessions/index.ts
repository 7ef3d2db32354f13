export * from './selections';
export * from './session';
