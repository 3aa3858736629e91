import { CLOSE_UNAUTHENTICATED, HEARTBEAT_MS, LIVE_PATH, type LiveMessage } from '@studio/domain/api/live';
import type { LiveEvent } from '@studio/domain/api/topics';
import type { Api } from './api.ts';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;
const SILENCE_LIMIT_MS = 2.5 * HEARTBEAT_MS;

interface Handlers {
  /** Events may have been missed before this. */
  onConnected(): void;
  onEvent(event: LiveEvent): void;
}

/** Keeps a socket open, reconnecting with back-off, until the function that it returns is called. */
export function openLiveSocket(api: Api, handlers: Handlers): () => void {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let isStopped = false;

  function after(delayMs: number, action: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  }

  function hangUp(): void {
    clearTimeout(timer);
    if (!socket) return;

    socket.onclose = null;
    socket.onmessage = null;
    socket.close();
  }

  function retry(refusedToken?: string): void {
    hangUp();
    if (isStopped) return;

    // The jitter keeps every phone from coming back at the same moment after a restart.
    const delayMs = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) * (1 + Math.random() / 2);
    failures += 1;
    after(delayMs, () => connect(refusedToken));
  }

  function receive(message: LiveMessage): void {
    after(SILENCE_LIMIT_MS, () => retry());

    if (message.type === 'changed') handlers.onEvent(message);

    // A request can fail while the socket survives. Its next sign of life then shows that the network is back.
    if (message.type === 'ready' || !api.connection.getState().isOnline) {
      failures = 0;
      handlers.onConnected();
    }
  }

  function open(accessToken: string): void {
    if (isStopped) return;

    const opened = new WebSocket(api.serverUrl.replace(/^http/, 'ws') + LIVE_PATH);
    opened.onopen = () => opened.send(JSON.stringify({ accessToken }));
    opened.onmessage = ({ data }) => receive(JSON.parse(data));
    opened.onclose = ({ code }) => retry(code === CLOSE_UNAUTHENTICATED ? accessToken : undefined);

    socket = opened;
    after(SILENCE_LIMIT_MS, () => retry());
  }

  function connect(refusedToken?: string): void {
    api.accessToken(refusedToken).then(open, () => retry());
  }

  connect();

  return () => {
    isStopped = true;
    hangUp();
  };
}
