import { z } from 'zod';

/** Checks `maxLength` before `schema` runs: Zod's own `max` first validates and reports every item. */
export function limitArrayLength<Output, Input>(
  schema: z.ZodType<Output[], Input[]>,
  maxLength: number,
): z.ZodType<Output[], Input[]> {
  return z.custom<Input[]>(value => Array.isArray(value) && value.length <= maxLength).pipe(schema);
}
