import pg from 'pg';
import type { Logger } from 'pino';
import { LIVE_CHANNEL, type Broadcast } from './announce.ts';

const RECONNECT_MS = 1000;

interface Handlers {
  onBroadcast(message: Broadcast): void;
  /** Broadcasts may be missed from now until `isListening` is true again. */
  onLost(): void;
}

export interface Listener {
  isListening(): boolean;
  stop(): Promise<void>;
}

export async function listenForBroadcasts(
  databaseUrl: string,
  log: Logger,
  handlers: Handlers,
): Promise<Listener> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let listening = false;

  function reconnectSoon(): void {
    listening = false;
    handlers.onLost();
    retry = setTimeout(() => void open(), RECONNECT_MS);
  }

  async function open(): Promise<void> {
    client = new pg.Client({
      connectionString: databaseUrl,
      keepAlive: true,
      application_name: 'studio-live',
    });
    client.on('notification', ({ payload = '' }) => handlers.onBroadcast(JSON.parse(payload)));
    client.on('error', (error) => log.warn({ err: error }, 'live connection lost'));
    client.once('end', reconnectSoon);

    try {
      await client.connect();
      await client.query(`listen ${LIVE_CHANNEL}`);
      listening = true;
    } catch (error) {
      log.warn({ err: error }, 'live connection failed');
      await client.end();
    }
  }

  await open();

  return {
    isListening: () => listening,
    async stop() {
      clearTimeout(retry);
      client.off('end', reconnectSoon);
      await client.end();
    },
  };
}
