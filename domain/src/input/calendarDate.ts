import { z } from 'zod';
import { because } from './fields';

const EARLIEST_BIRTH = '1900-01-01';
// No clock on Earth runs further ahead of UTC, so the phone and the server accept the same dates.
const MOST_AHEAD_OF_UTC_MS = 14 * 60 * 60 * 1000;

const latestToday = (): string =>
  new Date(Date.now() + MOST_AHEAD_OF_UTC_MS).toISOString().slice(0, 10);

/** A plain YYYY-MM-DD, never a `Date`, which would move it across time zones. */
export const birthDateSchema = z.iso
  .date(because('date_invalid'))
  .refine(date => date >= EARLIEST_BIRTH, because('date_invalid'))
  .refine(date => date <= latestToday(), because('date_in_future'));
