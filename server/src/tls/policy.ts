import { constants } from 'node:crypto';
import {
  createSecureContext,
  rootCertificates,
  type SecureContext,
  type SecureContextOptions,
} from 'node:tls';

const FORWARD_SECRET_AEAD = [
  'TLS_AES_256_GCM_SHA384',
  'TLS_AES_128_GCM_SHA256',
  'TLS_CHACHA20_POLY1305_SHA256',
  'ECDHE-ECDSA-AES256-GCM-SHA384',
  'ECDHE-RSA-AES256-GCM-SHA384',
  'ECDHE-ECDSA-AES128-GCM-SHA256',
  'ECDHE-RSA-AES128-GCM-SHA256',
  'ECDHE-ECDSA-CHACHA20-POLY1305',
  'ECDHE-RSA-CHACHA20-POLY1305',
];

/** Holds on every hop, in and out. All is stated, because the environment can lower a default. */
export const TLS_POLICY: SecureContextOptions = {
  minVersion: 'TLSv1.2',
  maxVersion: 'TLSv1.3',
  ciphers: FORWARD_SECRET_AEAD.join(':'),
  // Node never changes its ticket key, so a stolen one would open every TLS 1.2 session since start.
  secureOptions: constants.SSL_OP_NO_TICKET | constants.SSL_OP_NO_RENEGOTIATION,
};

interface OutboundTls {
  rejectUnauthorized: true;
  secureContext: SecureContext;
}

/** Options for a connection that we open. A private CA is trusted beside the public ones. */
export function outboundTls(
  privateCa?: string,
  own: Pick<SecureContextOptions, 'ca' | 'cert' | 'key'> = {},
): OutboundTls {
  const ca = own.ca ?? (privateCa ? [...rootCertificates, privateCa] : undefined);
  return {
    rejectUnauthorized: true,
    secureContext: createSecureContext({ ...TLS_POLICY, ca, cert: own.cert, key: own.key }),
  };
}
