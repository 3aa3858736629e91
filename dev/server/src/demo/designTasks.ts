import { randomUUID } from 'node:crypto';
import type { DesignStatus } from '@studio/domain/designTasks/designTask';
import { designImagePurpose } from '@studio/server/features/designTasks/images';
import { requestDesign } from '@studio/server/features/designTasks/saveDesignTask';
import { acceptDesign, deliverDesign, returnDesign } from '@studio/server/features/designTasks/steps';
import { drawCover, type CoverName } from './covers.ts';
import type { Demo } from './demo.ts';
import { episodeIdOf } from './episodeIdOf.ts';
import { storeDrawing } from './media.ts';

interface Job {
  client: keyof Demo['clientIds'];
  episode?: string;
  title: string;
  brief: string;
  dueInDays: number;
  reaches: DesignStatus;
  cover: CoverName;
}

const JOBS: Job[] = [
  {
    client: 'cafe',
    episode: 'Meet the baker',
    title: 'Reel cover',
    brief: 'Upright, in warm bread colours. Keep the middle clear for the title.',
    dueInDays: 0,
    reaches: 'todo',
    cover: 'bread',
  },
  {
    client: 'motors',
    episode: 'Winter service offer',
    title: 'Offer story',
    brief: 'One story frame with the price and the last day of the offer.',
    dueInDays: 1,
    reaches: 'returned',
    cover: 'car',
  },
  {
    client: 'realty',
    title: 'غلاف صفحة فيسبوك',
    brief: 'أبراج الجادرية وقت الغروب، مع الشعار ورقم الهاتف.',
    dueInDays: 3,
    reaches: 'todo',
    cover: 'towers',
  },
  {
    client: 'cafe',
    episode: 'The winter menu',
    title: 'Menu poster',
    brief: 'The three new dishes, in Arabic and English.',
    dueInDays: 1,
    reaches: 'delivered',
    cover: 'dish',
  },
  {
    client: 'cafe',
    title: 'Highlight icons',
    brief: 'Tea, breakfast and music, in one line style.',
    dueInDays: -1,
    reaches: 'accepted',
    cover: 'tea',
  },
];

async function commission(
  demo: Demo,
  { client, episode, title, brief, dueInDays, reaches, cover }: Job,
): Promise<void> {
  const { publisher, designer } = demo.people;
  const id = randomUUID();
  const asking = demo.as(publisher, demo.at(-2, 11));
  const delivering = demo.as(designer, demo.at(-1, 12));
  const answering = demo.as(publisher, demo.at(-1, 15));

  await requestDesign(asking, {
    id,
    clientId: demo.clientIds[client],
    episodeId: episode ? await episodeIdOf(demo, episode) : null,
    title,
    brief,
    designerId: designer.id,
    dueAt: demo.at(dueInDays, 16),
    imageIds:
      reaches === 'todo' ? [await storeDrawing(asking, designImagePurpose, id, drawCover(cover))] : [],
  });
  if (reaches === 'todo') return;

  const imageId = await storeDrawing(delivering, designImagePurpose, id, drawCover(cover));
  await deliverDesign(delivering, { id, imageIds: [imageId], note: '' });

  if (reaches === 'accepted') await acceptDesign(answering, { id });
  if (reaches === 'returned')
    await returnDesign(answering, { id, note: 'Add the price, and make the logo larger.' });
}

export async function seedDesignTasks(demo: Demo): Promise<void> {
  for (const job of JOBS) await commission(demo, job);
}
