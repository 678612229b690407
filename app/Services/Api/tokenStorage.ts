import type { TokenPair } from '@Generated/types.gen';
import { zTokenPair } from '@Generated/zod.gen';

import type { SecureStorageService } from '../SecureStorage/SecureStorageService';

export interface TokenStorage {
  readTokens(): Promise<TokenPair | undefined>;
  writeTokens(tokens: TokenPair): Promise<void>;
  deleteTokens(): Promise<void>;
}

/** Each account has its own key, so a late write for one cannot replace another's tokens. */
export function openTokenStorage(storage: SecureStorageService, accountId: string): TokenStorage {
  const key = `tokens.${accountId}`;
  return {
    async readTokens() {
      const value = await storage.getItem(key);
      return value === null ? undefined : zTokenPair.parse(JSON.parse(value));
    },
    writeTokens: (tokens) => storage.setItem(key, JSON.stringify(tokens)),
    deleteTokens: () => storage.deleteItem(key),
  };
}
