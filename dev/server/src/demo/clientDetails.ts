import { randomUUID } from 'node:crypto';
import { addNote } from '@studio/server/features/notes/notes';
import { addPlatformAccount } from '@studio/server/features/platformAccounts/platformAccounts';
import type { Demo } from './demo.ts';

const ACCOUNTS = [
  { client: 'cafe', platform: 'instagram', handle: 'dijla.cafe.demo', password: 'cardamom-1968' },
  { client: 'cafe', platform: 'tiktok', handle: 'dijla.cafe.demo', password: 'river-breakfast' },
  { client: 'cafe', platform: 'facebook', handle: 'dijla.cafe.demo', password: null },
  { client: 'clinic', platform: 'instagram', handle: 'alnoor.dental.demo', password: 'bright-smile' },
  { client: 'motors', platform: 'youtube', handle: 'mansour-motors-demo', password: 'showroom-tour' },
  { client: 'sweets', platform: 'instagram', handle: 'shanasheel.demo', password: null },
] as const;

const NOTES = [
  {
    client: 'cafe',
    author: 'operations',
    daysAgo: 20,
    text: 'Samer approves everything himself. Film before 11 AM, when the café is quiet.',
  },
  {
    client: 'cafe',
    author: 'photographer',
    daysAgo: 6,
    text: 'The generator is loud after noon. Bring the clip-on microphones.',
  },
  { client: 'clinic', author: 'operations', daysAgo: 9, text: 'لا تصوّروا المراجعين من دون موافقة خطية.' },
] as const;

export async function seedClientDetails(demo: Demo): Promise<void> {
  for (const { client, ...account } of ACCOUNTS)
    await addPlatformAccount(demo.as(demo.people.operations, demo.at(-24, 10)), {
      id: randomUUID(),
      clientId: demo.clientIds[client],
      ...account,
    });

  for (const { client, author, daysAgo, text } of NOTES)
    await addNote(demo.as(demo.people[author], demo.at(-daysAgo, 14, 20)), {
      id: randomUUID(),
      clientId: demo.clientIds[client],
      text,
    });
}
