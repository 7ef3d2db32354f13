import { X509Certificate } from 'node:crypto';

const BEGIN_MARKER = '-----BEGIN CERTIFICATE-----';

/**
 * Returns every certificate in `pem`, and throws if there is none or one is malformed.
 * OpenSSL skips a malformed block silently, which would leave a chain or a CA bundle incomplete.
 */
export function parseCertificates(pem: string): X509Certificate[] {
  const blocks = pem.split(BEGIN_MARKER).slice(1);
  if (blocks.length === 0) throw new Error(`pem has no "${BEGIN_MARKER}" line.`);
  return blocks.map(block => new X509Certificate(BEGIN_MARKER + block));
}
