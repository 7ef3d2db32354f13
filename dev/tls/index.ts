export { createAuthority, type Authority, type KeyPair } from './authority';
export { keptCertificate, type KeptCertificate } from './keptCertificate';
