export * from './practitioner';
export * from './schemas';
