import type { Page } from '@semblante/domain';
import type { z } from 'zod';
import { HttpError } from './HttpError';

export interface PageRequest {
  cursor?: string;
  limit: number;
}

/** `rows` holds one more than `limit` when there is a following page. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  sortKeyOf: (row: Row) => unknown[],
): Page<Row> {
  if (rows.length <= limit) return { items: rows, next: null };
  const next = Buffer.from(JSON.stringify(sortKeyOf(rows[limit - 1]))).toString('base64url');
  return { items: rows.slice(0, limit), next };
}

export function readCursor<SortKey>(cursor: string, schema: z.ZodType<SortKey>): SortKey {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new HttpError('invalid_request', { fields: { cursor: 'invalid' } });
  }
}
