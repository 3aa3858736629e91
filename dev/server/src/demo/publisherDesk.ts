import { randomUUID } from 'node:crypto';
import { dayOf, monthOf } from '@studio/domain/time/calendar';
import { addPrivateNote } from '@studio/server/features/notes/writePrivateNotes';
import { setTarget } from '@studio/server/features/targets/targets';
import type { Demo } from './demo.ts';
import { episodeIdOf } from './episodeIdOf.ts';

interface Note {
  client: keyof Demo['clientIds'];
  episode?: string;
  text: string;
  daysAgo: number;
  remindsInDays?: number;
}

const NOTES: Note[] = [
  { client: 'cafe', text: 'Their reels do best after 8 PM.', daysAgo: 3 },
  { client: 'motors', text: 'اسأل عن آخر يوم للعرض قبل النشر.', daysAgo: 1, remindsInDays: 0 },
  {
    client: 'cafe',
    episode: 'Friday breakfast by the river',
    text: 'Check the reach before adding to the budget.',
    daysAgo: 1,
    remindsInDays: 1,
  },
];

export async function seedPublisherDesk(demo: Demo): Promise<void> {
  const operations = demo.as(demo.people.operations, demo.at(-60, 9));
  const fromMonth = monthOf(dayOf(operations.now, operations.timeZone));
  await setTarget(operations, { publisherId: demo.people.publisher.id, fromMonth, target: 8 });
  await setTarget(operations, { publisherId: demo.colleagues.publisher.id, fromMonth, target: 6 });

  for (const { client, episode, text, daysAgo, remindsInDays } of NOTES) {
    await addPrivateNote(demo.as(demo.people.publisher, demo.at(-daysAgo, 13, 15)), {
      id: randomUUID(),
      clientId: demo.clientIds[client],
      episodeId: episode ? await episodeIdOf(demo, episode) : null,
      text,
      remindAt: remindsInDays === undefined ? null : demo.at(remindsInDays, 12),
    });
  }
}
