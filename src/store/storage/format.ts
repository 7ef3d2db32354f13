import type { z } from 'zod';

/** Raise it with any change to a stored shape, and teach `decode` to lift the earlier ones. */
const VERSION = 1;

/**
 * Written in place of a record to be removed. Storage cannot write and remove in one step, and a
 * change must not be stored by half.
 */
export const REMOVED = '';

export const encode = (value: unknown): string => JSON.stringify({ version: VERSION, value });

export type Decoded<Value> =
  | { found: 'whole'; value: Value }
  /** `later` is a record that a later release wrote. It is left as it is. */
  | { found: 'nothing' | 'damaged' | 'later' };

export function decode<Value>(text: string | null, schema: z.ZodType<Value>): Decoded<Value> {
  if (!text) return { found: 'nothing' };
  try {
    const { version, value }: { version: number; value: unknown } = JSON.parse(text);
    return version > VERSION ? { found: 'later' } : { found: 'whole', value: schema.parse(value) };
  } catch {
    return { found: 'damaged' };
  }
}
