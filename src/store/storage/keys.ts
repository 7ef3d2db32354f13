export const SETTINGS_KEY = 'settings';

/** Followed by an account's id, it marks a wipe that has to be finished. */
export const WIPING_PREFIX = 'wiping/';

export const TABLES = ['patients', 'sessions', 'drafts', 'queue', 'notices'] as const;
export type TableName = (typeof TABLES)[number];
export type Subject = TableName | 'profile' | 'cursor';

export interface Row {
  id: string;
  patientId?: string;
}

export const accountPrefix = (accountId: string): string => `account/${accountId}/`;

/** `account/<practitioner>/<subject>`, then the patient's id and the record's, where it has them. */
export const keyOf = (accountId: string, subject: Subject, row?: Row): string =>
  accountPrefix(accountId) + [subject, row?.patientId, row?.id].filter(Boolean).join('/');

/** What a key tells without its value being read. */
export interface Address {
  key: string;
  subject: string;
  patientId: string;
  id: string;
}

export function addressOf(key: string): Address {
  const [, , subject, patientId = '', id = patientId] = key.split('/');
  return { key, subject, patientId, id };
}
