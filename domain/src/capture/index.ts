export * from './angles';
