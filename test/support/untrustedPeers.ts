import type { SecureContextOptions } from 'node:tls';
import { createAuthority, type Authority } from '../../dev/tls';

type Peer = [fault: string, tls: (trusted: Authority) => Promise<SecureContextOptions>];

export const ANY_CIPHER = 'ALL:eNULL:@SECLEVEL=0';

/** Servers that no hop may talk to, each wrong in exactly one way. */
export const UNTRUSTED_PEERS: Peer[] = [
  ['an expired certificate', ca => ca.issue({ validFromDay: -30, validToDay: -1 })],
  ["another name's certificate", ca => ca.issue({ hosts: ['example.com'] })],
  ['a certificate from an unknown CA', async () => (await createAuthority()).issue()],
  [
    'nothing newer than TLS 1.1',
    async ca => ({
      ...(await ca.issue()),
      minVersion: 'TLSv1',
      maxVersion: 'TLSv1.1',
      ciphers: ANY_CIPHER,
    }),
  ],
];
