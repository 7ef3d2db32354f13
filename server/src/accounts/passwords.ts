import bcrypt from 'bcrypt';

const COST = 12;

export const hashPassword = (password: string): Promise<string> => bcrypt.hash(password, COST);

/** Takes as long without a hash as with one, so that its time reveals no account. */
export async function matchesPassword(password: string, hash?: string): Promise<boolean> {
  if (hash) return bcrypt.compare(password, hash);
  await hashPassword(password);
  return false;
}
