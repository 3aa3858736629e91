import { randomUUID } from 'node:crypto';
import type { Actor, WriteContext } from '@studio/server/context';
import { addGuest, markGuestServed } from '@studio/server/features/hospitality/guests';
import { checkOutVisitor, logVisitor } from '@studio/server/features/visitors/gate';
import { visitorPhotoPurpose } from '@studio/server/features/visitors/photo';
import type { Demo } from './demo.ts';
import { storeDrawing } from './media.ts';

const VISITORS = [
  { name: 'Hassan Al-Obaidi', minutesAgo: 110, stayMinutes: 35, shirt: '#1d3557' },
  { name: 'د. علي الربيعي', minutesAgo: 45, shirt: '#0f6b6b' },
  { name: 'Firas Nabil', minutesAgo: 10, shirt: '#8c1f0b' },
];

function drawPortrait(shirt: string): string {
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="480" height="480">
      <rect width="480" height="480" fill="#dfe5ec"/>
      <ellipse cx="240" cy="490" rx="180" ry="165" fill="${shirt}"/>
      <circle cx="240" cy="180" r="92" fill="#2b211c"/>
      <ellipse cx="240" cy="225" rx="82" ry="92" fill="#d9a679"/>
    </svg>`;
}

export async function seedFrontOffice(demo: Demo): Promise<void> {
  const { guard, pr, management } = demo.people;
  const earlier = (actor: Actor, minutes: number): WriteContext => demo.as(actor, demo.minutesAgo(minutes));

  for (const { name, minutesAgo, stayMinutes, shirt } of VISITORS) {
    const gate = earlier(guard, minutesAgo);
    const photoId = await storeDrawing(gate, visitorPhotoPurpose, null, drawPortrait(shirt));
    const { id } = await logVisitor(gate, { id: randomUUID(), name, photoId, hasNoCamera: false });

    if (stayMinutes) {
      await markGuestServed(earlier(pr, minutesAgo), { id, isServed: true });
      await checkOutVisitor(earlier(guard, minutesAgo - stayMinutes), { visitorId: id });
    }
  }

  await addGuest(demo.as(pr, demo.at(-1, 12)), {
    id: randomUUID(),
    name: 'Baghdad Chamber of Commerce',
    at: demo.at(0, 14),
    partySize: 4,
    hostId: management.id,
    refreshments: 'Cardamom tea and kleicha',
  });
}
