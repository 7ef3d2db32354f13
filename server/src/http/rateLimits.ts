import { hash } from 'node:crypto';
import type { Knex } from 'knex';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { HttpError } from './HttpError';

const MINUTE = 60;
const HOUR = 60 * MINUTE;

/** So many attempts (`points`) in so many seconds. */
export const RATE_LIMITS = {
  /** Registrations, sign-ins and resets from one address, which a whole clinic may share. */
  address: { points: 300, duration: 15 * MINUTE },
  /** By e-mail and address, so that someone guessing elsewhere does not lock the owner out. */
  signIn: { points: 10, duration: 15 * MINUTE },
  signInAnywhere: { points: 100, duration: HOUR },
  resetRequest: { points: 5, duration: HOUR },
  resetCode: { points: 20, duration: 24 * HOUR },
  generation: { points: 300, duration: HOUR },
} as const;
type RateLimit = keyof typeof RATE_LIMITS;

const limiterFor = (db: Knex, limit: RateLimit): RateLimiterPostgres =>
  new RateLimiterPostgres({
    ...RATE_LIMITS[limit],
    keyPrefix: limit,
    storeClient: db,
    storeType: 'knex',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });

const keyOf = (subjects: string[]): string =>
  subjects.map(subject => hash('sha256', subject)).join(':');

/** Takes its own connection, so call it outside any transaction. */
export async function spendAttempt(
  db: Knex,
  limit: RateLimit,
  ...subjects: string[]
): Promise<void> {
  try {
    await limiterFor(db, limit).consume(keyOf(subjects));
  } catch (refusal) {
    if (!(refusal instanceof RateLimiterRes)) throw refusal;
    const error = new HttpError('rate_limited', { limit: RATE_LIMITS[limit].points });
    error.headers['Retry-After'] = String(Math.ceil(refusal.msBeforeNext / 1000));
    throw error;
  }
}

export async function clearAttempts(
  db: Knex,
  limit: RateLimit,
  ...subjects: string[]
): Promise<void> {
  await limiterFor(db, limit).delete(keyOf(subjects));
}

/** Clears every count in which an e-mail or a practitioner takes part. */
export async function forgetSubject(db: Knex, subject: string): Promise<void> {
  await db('rate_limits')
    .whereLike('key', `%${keyOf([subject])}%`)
    .delete();
}
