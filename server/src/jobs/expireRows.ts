import type { Dependencies } from '../dependencies';

export async function expireRows({ db }: Dependencies): Promise<void> {
  await db('refresh_tokens').where('expires_at', '<', db.fn.now()).delete();
  await db('password_resets').where('expires_at', '<', db.fn.now()).delete();
  await db('rate_limits').where('expire', '<', Date.now()).delete();
}
