import bcrypt from 'bcrypt';
import pLimit from 'p-limit';

const BCRYPT_COST = 12;
// bcrypt runs on libuv's four threads. Filling them would delay file access and image processing.
const MAX_CONCURRENT_HASHES = 2;

const limitConcurrency = pLimit(MAX_CONCURRENT_HASHES);

export function hashPassword(password: string): Promise<string> {
  return limitConcurrency(() => bcrypt.hash(password, BCRYPT_COST));
}

/** Takes the same time without `hash`, so that timing does not reveal whether an account exists. */
export async function matchesPassword(password: string, hash?: string): Promise<boolean> {
  if (hash) return limitConcurrency(() => bcrypt.compare(password, hash));
  await hashPassword(password);
  return false;
}
