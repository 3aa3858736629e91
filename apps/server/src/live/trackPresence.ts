import { randomUUID } from 'node:crypto';
import { HEARTBEAT_MS } from '@studio/domain/api/live';
import { sql } from 'kysely';
import type { Runtime } from '../context.ts';
import { oldestLiveConfirmation, onlineContactsOf } from '../features/chat/presence.ts';
import { announce } from './announce.ts';

interface Presence {
  /** Call the function that it gives when the socket closes. */
  arrive(userId: string): () => void;
  stop(): Promise<void>;
}

/** Keeps this process's sockets listed in the database, where every process can see who is online. */
export function trackPresence({ db, clock, log }: Runtime): Presence {
  const connectionIds = new Set<string>();
  let writes = Promise.resolve();

  // One at a time, so that a departure never overtakes its arrival and a rush of phones takes one connection.
  function inTurn(write: () => Promise<void>): void {
    writes = writes.then(write).catch((error) => log.warn({ err: error }, 'presence not recorded'));
  }

  async function tellContactsOf(userId: string): Promise<void> {
    const contacts = await onlineContactsOf(db, { id: userId }, clock.now());
    const userIds = [...new Set(contacts.map((contact) => contact.userId))];
    if (userIds.length > 0) await announce(db, { topic: 'presence' }, { userIds });
  }

  async function confirmOursAndClearAbandoned(): Promise<void> {
    const now = clock.now();
    await db
      .updateTable('liveConnections')
      .set({ confirmedAt: now })
      .where('id', '=', sql<string>`any(${[...connectionIds]})`)
      .execute();

    const abandoned = await db
      .deleteFrom('liveConnections')
      .where('confirmedAt', '<', oldestLiveConfirmation(now))
      .returning('userId')
      .execute();
    for (const { userId } of abandoned) await tellContactsOf(userId);
  }

  const heartbeat = setInterval(() => inTurn(confirmOursAndClearAbandoned), HEARTBEAT_MS);

  return {
    arrive(userId) {
      const id = randomUUID();
      connectionIds.add(id);
      inTurn(async () => {
        await db.insertInto('liveConnections').values({ id, userId, confirmedAt: clock.now() }).execute();
        await tellContactsOf(userId);
      });

      return () => {
        connectionIds.delete(id);
        inTurn(async () => {
          await db.deleteFrom('liveConnections').where('id', '=', id).execute();
          await tellContactsOf(userId);
        });
      };
    },

    stop() {
      clearInterval(heartbeat);
      return writes;
    },
  };
}
