import { refresh, signOut, type Tokens } from '@studio/domain/auth/endpoints';
import { ApiError, callPublic } from '../api/http.ts';
import type { KeyValueStore } from '../device/storage.ts';

export interface TokenStore {
  save(accountId: string, tokens: Tokens): Promise<void>;
  /** Refreshes when there is no access token yet, or when the one in hand is `refused`. */
  accessToken(accountId: string, refused?: string): Promise<string>;
  /** Forgets the account's tokens and asks the server to end its sign-in. */
  discard(accountId: string): Promise<void>;
}

function secretKey(accountId: string): string {
  return `refresh.${accountId}`;
}

/** Refresh tokens live in the phone's secure storage, and access tokens only in memory. */
export function createTokenStore(
  serverUrl: string,
  secrets: KeyValueStore,
  onSignInEnded: (accountId: string) => Promise<void>,
): TokenStore {
  const accessTokens = new Map<string, string>();
  const refreshes = new Map<string, Promise<string>>();

  async function save(accountId: string, tokens: Tokens): Promise<void> {
    await secrets.setItem(secretKey(accountId), tokens.refreshToken);
    accessTokens.set(accountId, tokens.accessToken);
  }

  async function exchange(accountId: string): Promise<string> {
    try {
      const refreshToken = await secrets.getItem(secretKey(accountId));
      if (!refreshToken) throw new ApiError(401, { code: 'sign_in_ended', message: '' });

      const tokens = await callPublic(serverUrl, 'en', refresh, { refreshToken });
      await save(accountId, tokens);
      return tokens.accessToken;
    } catch (error) {
      // Only this one refusal ends a sign-in. A dead network or a proxy's error page never does.
      if (error instanceof ApiError && error.code === 'sign_in_ended') await onSignInEnded(accountId);
      throw error;
    } finally {
      refreshes.delete(accountId);
    }
  }

  return {
    save,

    async accessToken(accountId, refused) {
      const current = accessTokens.get(accountId);
      if (current && current !== refused) return current;

      const refreshing = refreshes.get(accountId) ?? exchange(accountId);
      refreshes.set(accountId, refreshing);
      return refreshing;
    },

    async discard(accountId) {
      const refreshToken = await secrets.getItem(secretKey(accountId));
      accessTokens.delete(accountId);
      await secrets.removeItem(secretKey(accountId));

      if (refreshToken) await Promise.allSettled([callPublic(serverUrl, 'en', signOut, { refreshToken })]);
    },
  };
}
