import { createPrivateKey, type KeyObject, type X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { parseCertificates } from './parseCertificates';

const MIN_RSA_BITS = 2048;

export interface CertificateFiles {
  /** The certificate in PEM, followed by its intermediates. */
  certFile: string;
  keyFile: string;
}

export interface Certificate {
  cert: string;
  key: string;
}

async function readPemFile<Parsed>(
  contentType: 'certificate' | 'key',
  filePath: string,
  parsePem: (pem: string) => Parsed,
): Promise<Parsed> {
  const pem = await readFile(filePath, 'utf8').catch(({ code }: NodeJS.ErrnoException) => {
    const reason = code === 'ENOENT' ? 'is missing' : `cannot be read (${code})`;
    throw new Error(`The TLS ${contentType} ${filePath} ${reason}.`);
  });
  try {
    return parsePem(pem);
  } catch (cause) {
    const message = `${filePath} is not a complete, unencrypted TLS ${contentType} in PEM format.`;
    throw new Error(message, { cause });
  }
}

function findRejectionReason(
  [leaf, ...intermediates]: X509Certificate[],
  privateKey: KeyObject,
  keyFile: string,
): string | null {
  if (!leaf.checkPrivateKey(privateKey)) {
    return intermediates.some(certificate => certificate.checkPrivateKey(privateKey))
      ? 'is in the wrong order: the server certificate must precede its intermediates'
      : `does not match the key ${keyFile}`;
  }
  if (Date.parse(leaf.validTo) < Date.now()) return `expired on ${leaf.validTo}`;
  if (Date.parse(leaf.validFrom) > Date.now()) return `is not valid until ${leaf.validFrom}`;
  const rsaBits = privateKey.asymmetricKeyDetails?.modulusLength;
  if (rsaBits && rsaBits < MIN_RSA_BITS) return `has an RSA key of fewer than ${MIN_RSA_BITS} bits`;
  return null;
}

/** Reads and validates `certFile` and `keyFile`. A rejection names the file and the cause. */
export async function loadCertificate({
  certFile,
  keyFile,
}: CertificateFiles): Promise<Certificate> {
  const chain = await readPemFile('certificate', certFile, parseCertificates);
  const privateKey = await readPemFile('key', keyFile, createPrivateKey);
  const reason = findRejectionReason(chain, privateKey, keyFile);
  if (reason) throw new Error(`The TLS certificate ${certFile} ${reason}.`);
  return {
    cert: chain.map(certificate => certificate.toString()).join(''),
    key: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  };
}
