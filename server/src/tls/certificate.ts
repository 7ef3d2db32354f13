import { createPrivateKey, X509Certificate, type KeyObject } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createSecureContext } from 'node:tls';

const FEWEST_RSA_BITS = 2048;

export interface CertificateFiles {
  /** The certificate in PEM, followed by its intermediates. */
  certFile: string;
  keyFile: string;
}

export interface Certificate {
  cert: string;
  key: string;
}

async function readPem<Parsed>(
  what: string,
  file: string,
  parse: (pem: string) => Parsed,
): Promise<[pem: string, parsed: Parsed]> {
  const pem = await readFile(file, 'utf8').catch(({ code }: NodeJS.ErrnoException) => {
    const fault = code === 'ENOENT' ? 'is missing' : `cannot be read (${code})`;
    throw new Error(`The TLS ${what} ${file} ${fault}.`);
  });
  try {
    return [pem, parse(pem)];
  } catch (cause) {
    throw new Error(`${file} is not a whole, unencrypted TLS ${what} in PEM form.`, { cause });
  }
}

/** Only this reads past the first certificate, and so notices a chain that is cut short. */
function chainFault(cert: string): string | null {
  try {
    createSecureContext({ cert });
    return null;
  } catch (error) {
    return `cannot be served (${(error as Error).message})`;
  }
}

function faultOf(leaf: X509Certificate, key: KeyObject, keyFile: string): string | null {
  const rsaBits = key.asymmetricKeyDetails?.modulusLength ?? Infinity;
  if (!leaf.checkPrivateKey(key)) return `does not match the key ${keyFile}`;
  if (Date.parse(leaf.validTo) < Date.now()) return `expired on ${leaf.validTo}`;
  if (Date.parse(leaf.validFrom) > Date.now()) return `is not valid until ${leaf.validFrom}`;
  if (rsaBits < FEWEST_RSA_BITS) return `has an RSA key of fewer than ${FEWEST_RSA_BITS} bits`;
  return null;
}

/** Reads a certificate that a phone could accept today, or says what is wrong with it. */
export async function loadCertificate(files: CertificateFiles): Promise<Certificate> {
  const [cert, leaf] = await readPem(
    'certificate',
    files.certFile,
    pem => new X509Certificate(pem),
  );
  const [key, privateKey] = await readPem('key', files.keyFile, createPrivateKey);
  const fault = faultOf(leaf, privateKey, files.keyFile) ?? chainFault(cert);
  if (fault) throw new Error(`The TLS certificate ${files.certFile} ${fault}.`);
  return { cert, key };
}
