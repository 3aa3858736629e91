import type { LiveEvent } from './topics.ts';

export const LIVE_PATH = '/live';
export const HEARTBEAT_MS = 25_000;

/** The close code for a socket whose token was refused or whose sign-in has ended. */
export const CLOSE_UNAUTHENTICATED = 4401;

/** The phone sends `{ accessToken }` once. The server answers `ready`, and the rest follow. */
export type LiveMessage = { type: 'ready' } | { type: 'heartbeat' } | ({ type: 'changed' } & LiveEvent);
