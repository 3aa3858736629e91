import type { Endpoint, OutputOf, RequestOf } from '@studio/domain/api/endpoint';
import { requestFor, type HttpRequest } from '@studio/domain/api/request';
import type { MediaLink } from '@studio/domain/media/endpoints';
import { createContext } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Accounts } from '../accounts/accounts.ts';
import { useProvided } from '../useProvided.ts';
import { ApiError, send, Unreachable, withHeaders, type Reply, type SendOptions } from './http.ts';

const FILE_TIMEOUT_MS = 3 * 60_000;

/** The server, as one account sees it. */
export interface Api {
  serverUrl: string;
  /** Whether the last attempt to reach the server succeeded. */
  connection: StoreApi<{ isOnline: boolean }>;
  call<Declared extends Endpoint>(
    endpoint: Declared,
    input: RequestOf<Declared>,
    options?: SendOptions,
  ): Promise<OutputOf<Declared>>;
  /** For the few requests that are not a declared endpoint, such as an upload's chunks. */
  send<Body>(request: HttpRequest, options?: SendOptions): Promise<Reply<Body>>;
  accessToken(refused?: string): Promise<string>;
  mediaUrl(link: MediaLink, fileName: string): string;
}

export function createApi({ serverUrl, tokens, store }: Accounts, accountId: string): Api {
  const connection = createStore(() => ({ isOnline: true }));

  async function sendWith<Body>(
    accessToken: string,
    request: HttpRequest,
    options?: SendOptions,
  ): Promise<Reply<Body>> {
    const headers = { authorization: `Bearer ${accessToken}`, 'accept-language': store.getState().language };

    const reply = await send<Body>(serverUrl, withHeaders(request, headers), options);
    if (reply.status === 401) throw new ApiError(401, { code: 'unauthenticated', message: '' });
    return reply;
  }

  async function sendRefreshingOnce<Body>(request: HttpRequest, options?: SendOptions): Promise<Reply<Body>> {
    const accessToken = await tokens.accessToken(accountId);
    try {
      return await sendWith(accessToken, request, options);
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== 401) throw error;
      return sendWith(await tokens.accessToken(accountId, accessToken), request, options);
    }
  }

  async function notingConnection<Result>(attempt: Promise<Result>, signal?: AbortSignal): Promise<Result> {
    try {
      return await attempt;
    } catch (error) {
      if (!signal?.aborted) connection.setState({ isOnline: !(error instanceof Unreachable) });
      throw error;
    }
  }

  async function sendAsAccount<Body>(request: HttpRequest, options?: SendOptions): Promise<Reply<Body>> {
    const reply = await notingConnection(sendRefreshingOnce<Body>(request, options), options?.signal);
    connection.setState({ isOnline: true });
    return reply;
  }

  return {
    serverUrl,
    connection,
    send: sendAsAccount,
    accessToken: (refused) => notingConnection(tokens.accessToken(accountId, refused)),
    mediaUrl: (link, fileName) => `${serverUrl}${link.path}/${fileName}`,

    async call(endpoint, input, options) {
      const request = requestFor(endpoint, input);
      const timeoutMs = endpoint.maxFileBytes ? FILE_TIMEOUT_MS : undefined;
      return (await sendAsAccount<OutputOf<typeof endpoint>>(request, { timeoutMs, ...options })).body;
    },
  };
}

export const ApiContext = createContext<Api | undefined>(undefined);

export function useApi(): Api {
  return useProvided(ApiContext);
}

export function useIsOnline(): boolean {
  return useStore(useApi().connection, (connection) => connection.isOnline);
}
