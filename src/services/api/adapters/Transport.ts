import type { GenericAbortSignal } from 'axios';

/** Each file is a path in the `FileStore`. */
export interface Outgoing {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  headers: Record<string, string>;
  json?: string;
  /** With a photo the body is a form: `json` as the field "request", this file as "photo". */
  photo?: string;
  /** Where the body of a 200 reply goes. */
  saveTo?: string;
  signal?: GenericAbortSignal;
}

export interface Incoming {
  status: number;
  headers: Record<string, string>;
  /** The body, unless it was saved. */
  text?: string;
  /** The size of the file at `saveTo`, when the body went there. */
  savedBytes?: number;
}

/** Moves one request's bytes. It verifies the certificate and follows no redirect. */
export type Transport = (request: Outgoing) => Promise<Incoming>;
