import { randomBytes } from 'node:crypto';
import { isIP } from 'node:net';
import { generate } from 'selfsigned';

export const LOOPBACK_NAMES = ['localhost', '127.0.0.1', '::1'];
export const DAY_MS = 24 * 60 * 60 * 1000;
const LIFETIME_DAYS = 365;
const ALT_NAME = { dns: 2, ip: 7 } as const;

export interface KeyPair {
  cert: string;
  key: string;
}

interface CertificateOrder {
  hosts?: string[];
  /** Days from now; a negative number lies in the past. */
  validFromDay?: number;
  validToDay?: number;
}

export interface Authority {
  ca: string;
  issue(order?: CertificateOrder): Promise<KeyPair>;
}

const inDays = (days: number): Date => new Date(Date.now() + days * DAY_MS);

/** A certificate authority whose key lives only in this object: drop it, and it signs no more. */
export async function createAuthority(keyType: 'ec' | 'rsa' = 'ec'): Promise<Authority> {
  const signing = { keyType, algorithm: 'sha256' };
  const name = `Semblante development CA ${randomBytes(4).toString('hex')}`;
  const root = await generate([{ name: 'commonName', value: name }], {
    ...signing,
    notBeforeDate: inDays(-1),
    notAfterDate: inDays(LIFETIME_DAYS),
    extensions: [
      { name: 'basicConstraints', cA: true, pathLenConstraint: 0, critical: true },
      { name: 'keyUsage', keyCertSign: true, critical: true },
    ],
  });

  return {
    ca: root.cert,
    async issue({ hosts = LOOPBACK_NAMES, validFromDay = -1, validToDay = LIFETIME_DAYS } = {}) {
      const altNames = hosts.map(value => ({
        type: isIP(value) ? ALT_NAME.ip : ALT_NAME.dns,
        value,
      }));
      const leaf = await generate([{ name: 'commonName', value: hosts[0] }], {
        ...signing,
        ca: { cert: root.cert, key: root.private },
        notBeforeDate: inDays(validFromDay),
        notAfterDate: inDays(validToDay),
        extensions: [
          { name: 'basicConstraints', cA: false, critical: true },
          { name: 'keyUsage', digitalSignature: true, critical: true },
          { name: 'extKeyUsage', serverAuth: true },
          { name: 'subjectAltName', altNames },
        ],
      });
      return { cert: leaf.cert, key: leaf.private };
    },
  };
}
