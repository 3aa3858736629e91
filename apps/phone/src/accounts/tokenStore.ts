import { refresh, type Tokens } from '@studio/domain/auth/endpoints';
import { ApiError, callPublic } from '../api/http.ts';
import type { Device } from '../device/device.ts';
import { queueFarewell } from './farewells.ts';

export interface TokenStore {
  save(accountId: string, tokens: Tokens): Promise<void>;
  /** Refreshes when there is no access token yet, or when the one in hand is `refused`. */
  accessToken(accountId: string, refused?: string): Promise<string>;
  /** Forgets the account's tokens and queues the end of its sign-in. */
  discard(accountId: string): Promise<void>;
}

function secretKey(accountId: string): string {
  return `refresh.${accountId}`;
}

/** Refresh tokens live in the phone's secure storage, and access tokens only in memory. */
export function createTokenStore(
  serverUrl: string,
  device: Device,
  onSignInEnded: (accountId: string) => Promise<void>,
): TokenStore {
  const { secrets } = device;
  const accessTokens = new Map<string, string>();
  const refreshes = new Map<string, Promise<string>>();

  async function save(accountId: string, tokens: Tokens): Promise<void> {
    await secrets.setItem(secretKey(accountId), tokens.refreshToken);
    accessTokens.set(accountId, tokens.accessToken);
  }

  async function exchange(accountId: string): Promise<string> {
    const refreshToken = await secrets.getItem(secretKey(accountId));
    // The account may be removed, or signed in afresh, while the request is out.
    const isStillCurrent = async (): Promise<boolean> =>
      (await secrets.getItem(secretKey(accountId))) === refreshToken;

    try {
      if (!refreshToken) throw new ApiError(401, { code: 'sign_in_ended', message: '' });

      const tokens = await callPublic(serverUrl, 'en', refresh, { refreshToken });
      if (await isStillCurrent()) await save(accountId, tokens);
      return tokens.accessToken;
    } catch (error) {
      // Only this one refusal ends a sign-in. A dead network or a proxy's error page never does.
      const hasEnded = error instanceof ApiError && error.code === 'sign_in_ended';
      if (hasEnded && (await isStillCurrent())) await onSignInEnded(accountId);
      throw error;
    }
  }

  return {
    save,

    async accessToken(accountId, refused) {
      const current = accessTokens.get(accountId);
      if (current && current !== refused) return current;

      const refreshing =
        refreshes.get(accountId) ?? exchange(accountId).finally(() => refreshes.delete(accountId));
      refreshes.set(accountId, refreshing);
      return refreshing;
    },

    async discard(accountId) {
      // Android throws for a secret that it cannot decrypt, which must not block signing out or in.
      const refreshToken = await secrets.getItem(secretKey(accountId)).catch(() => null);
      if (refreshToken) await queueFarewell(device, refreshToken);

      await secrets.removeItem(secretKey(accountId));
      accessTokens.delete(accountId);
    },
  };
}
