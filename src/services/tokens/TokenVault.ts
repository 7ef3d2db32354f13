import type { Tokens } from '@semblante/domain';

export interface StoredTokens extends Tokens {
  practitionerId: string;
}

export interface TokenVault {
  read(): Promise<StoredTokens | null>;
  write(tokens: StoredTokens): Promise<void>;
  clear(): Promise<void>;
}
