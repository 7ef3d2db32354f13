export { createAuthority, type Authority, type KeyPair } from './authority';
export { keptState } from './keptState';
