export { defaultDatabaseUrl } from './address';
export { ensureDatabase } from './ensureDatabase';
export { createScratchDatabase } from './scratchDatabase';
