import websocket, { type WebSocket } from '@fastify/websocket';
import { CLOSE_UNAUTHENTICATED, HEARTBEAT_MS, LIVE_PATH, type LiveMessage } from '@studio/domain/api/live';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Actor, Runtime } from '../context.ts';
import { callerWithToken } from '../features/auth/callers.ts';
import type { Audience, Broadcast } from './announce.ts';
import { listenForBroadcasts } from './listen.ts';
import { trackPresence } from './trackPresence.ts';

const GREETING_TIMEOUT_MS = 10_000;
const MAX_GREETING_BYTES = 1024;
const CLOSE_TRY_AGAIN = 1013;

const greeting = z.object({ accessToken: z.string() });

function send(socket: WebSocket, message: LiveMessage): void {
  socket.send(JSON.stringify(message));
}

function isInAudience(actor: Actor, { userIds = [], roles = [], clientId }: Audience): boolean {
  const isThatClient = actor.clientId !== null && actor.clientId === clientId;
  return isThatClient || roles.includes(actor.role) || userIds.includes(actor.id);
}

/** Lets the phone notice a dead link by its silence, and drops a phone that stops answering pings. */
function keepAlive(socket: WebSocket): void {
  let answered = true;
  socket.on('pong', () => {
    answered = true;
  });

  const timer = setInterval(() => {
    if (!answered) return socket.terminate();

    answered = false;
    socket.ping();
    send(socket, { type: 'heartbeat' });
  }, HEARTBEAT_MS);
  socket.on('close', () => clearInterval(timer));
}

export async function serveLiveSockets(
  app: FastifyInstance,
  runtime: Runtime,
  databaseUrl: string,
): Promise<void> {
  const { db, clock, log } = runtime;
  const phones = new Map<WebSocket, Actor>();
  let disconnectionCount = 0;

  function disconnect(userId: string): void {
    disconnectionCount += 1;
    for (const [socket, actor] of phones) {
      if (actor.id === userId) socket.close(CLOSE_UNAUTHENTICATED);
    }
  }

  function deliver(message: Broadcast): void {
    if ('disconnectUserId' in message) return disconnect(message.disconnectUserId);

    for (const [socket, actor] of phones) {
      if (isInAudience(actor, message.audience)) send(socket, { type: 'changed', ...message.event });
    }
  }

  // A phone refetches when it reconnects, which makes up for whatever was missed.
  function closeAll(): void {
    for (const socket of phones.keys()) socket.close(CLOSE_TRY_AGAIN);
  }

  const listener = await listenForBroadcasts(databaseUrl, log, { onBroadcast: deliver, onLost: closeAll });
  app.addHook('onClose', () => listener.stop());

  const presence = trackPresence(runtime);
  app.addHook('onClose', () => presence.stop());

  async function admit(socket: WebSocket, firstMessage: string): Promise<void> {
    const { accessToken } = greeting.parse(JSON.parse(firstMessage));
    const disconnectionsBefore = disconnectionCount;
    const caller = await callerWithToken(db, accessToken, clock.now());

    if (!caller || caller.mustChoosePassword) return socket.close(CLOSE_UNAUTHENTICATED);
    if (!listener.isListening() || socket.readyState !== socket.OPEN) return socket.close(CLOSE_TRY_AGAIN);
    // A sign-in that ended while the token was being looked up may have been this one.
    if (disconnectionCount !== disconnectionsBefore) return socket.close(CLOSE_TRY_AGAIN);

    phones.set(socket, caller);
    socket.on('close', presence.arrive(caller.id));
    keepAlive(socket);
    send(socket, { type: 'ready' });
  }

  await app.register(websocket, { options: { maxPayload: MAX_GREETING_BYTES } });

  app.get(LIVE_PATH, { websocket: true }, (socket) => {
    const impatience = setTimeout(() => socket.close(CLOSE_TRY_AGAIN), GREETING_TIMEOUT_MS);

    socket.once('message', (firstMessage: Buffer) => {
      clearTimeout(impatience);
      admit(socket, firstMessage.toString()).catch(() => socket.close(CLOSE_TRY_AGAIN));
    });
    socket.on('close', () => {
      clearTimeout(impatience);
      phones.delete(socket);
    });
  });
}
