import type { Tokens } from '@semblante/domain';
import type { AccountAccess } from './ApiClient';
import { failureCodeOf } from './ApiError';

export interface TokenKeeper {
  /** The value of the Authorization header. */
  authorization(): string;
  /** Calls that overlap share one request. */
  refresh(): Promise<void>;
  /** Tells the account, once, if this error means that its sign-in is over. */
  noteRefusal(error: unknown): void;
}

export function createTokenKeeper(
  access: AccountAccess,
  exchange: (refreshToken: string) => Promise<Tokens>,
): TokenKeeper {
  let { tokens } = access;
  let refreshing: Promise<void> | null = null;
  let rejected = false;

  function noteRefusal(error: unknown): void {
    const code = failureCodeOf(error);
    if (rejected || (code !== 'invalid_refresh_token' && code !== 'account_deleted')) return;
    rejected = true;
    access.onRejected(code);
  }

  async function renew(): Promise<void> {
    try {
      const { accessToken, refreshToken } = await exchange(tokens.refreshToken);
      tokens = { accessToken, refreshToken };
      access.onRefreshed(tokens);
    } catch (error) {
      noteRefusal(error);
      throw error;
    } finally {
      // A rejection is final, so later callers get it without asking again.
      if (!rejected) refreshing = null;
    }
  }

  return {
    authorization: () => `Bearer ${tokens.accessToken}`,
    refresh: () => (refreshing ??= renew()),
    noteRefusal,
  };
}
