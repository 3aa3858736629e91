import { once } from 'node:events';
import { LIVE_PATH, type LiveMessage } from '@studio/domain/api/live';
import type { Company } from './startCompany.ts';

/** Opens a socket and waits for the server's answer. `messages` and `closeCode` fill in as things happen. */
export async function openSocket(company: Company, { accessToken }: { accessToken: string }) {
  const socket = new WebSocket(company.url.replace('http', 'ws') + LIVE_PATH);
  const seen = {
    messages: [] as LiveMessage[],
    closeCode: undefined as number | undefined,
    close: () => socket.close(),
  };

  socket.addEventListener('open', () => socket.send(JSON.stringify({ accessToken })));
  socket.addEventListener('message', ({ data }) => seen.messages.push(JSON.parse(data)));
  socket.addEventListener('close', ({ code }) => (seen.closeCode = code));

  await Promise.race([once(socket, 'message'), once(socket, 'close')]);
  return seen;
}
