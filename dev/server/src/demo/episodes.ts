import { randomUUID } from 'node:crypto';
import { STAGES, type Stage } from '@studio/domain/episodes/stages';
import type { Actor, WriteContext } from '@studio/server/context';
import { createEpisodes } from '@studio/server/features/episodes/createEpisodes';
import { endFilming, startFilming } from '@studio/server/features/episodes/filming';
import { finishPreparation } from '@studio/server/features/episodes/preparation';
import {
  finishPromotion,
  setPromotionBudget,
  startPromotion,
} from '@studio/server/features/episodes/promotion';
import { publish } from '@studio/server/features/episodes/publishing';
import { deliverResults, resultsPurpose } from '@studio/server/features/episodes/results';
import type { CoverName } from './covers.ts';
import type { Demo } from './demo.ts';
import { withFootage, type UploadCut } from './footage.ts';
import { storeDrawing } from './media.ts';
import { beginReview, editAndDeliver, type Desk, type ReviewProgress } from './videos.ts';

interface Story {
  client: keyof Demo['clientIds'];
  title: string;
  reaches: Stage | 'the end';
  /** The episode then moves one stage a day. */
  daysAgo: number;
  cover?: CoverName;
  /** For an episode that stops in editing. */
  review?: ReviewProgress;
}

const STORIES: Story[] = [
  { client: 'cafe', title: 'Our story, since 1968', reaches: 'the end', daysAgo: 24, cover: 'arch' },
  { client: 'motors', title: 'Showroom tour', reaches: 'the end', daysAgo: 16, cover: 'car' },
  { client: 'cafe', title: 'Cardamom tea, step by step', reaches: 'the end', daysAgo: 7, cover: 'tea' },
  { client: 'clinic', title: 'خمس عادات تحمي أسنانك', reaches: 'results', daysAgo: 6, cover: 'tooth' },
  {
    client: 'cafe',
    title: 'Friday breakfast by the river',
    reaches: 'promotion',
    daysAgo: 7,
    cover: 'river',
  },
  { client: 'academy', title: 'English in sixty seconds', reaches: 'promotion', daysAgo: 5, cover: 'speech' },
  { client: 'motors', title: 'Winter service offer', reaches: 'publishing', daysAgo: 7, cover: 'car' },
  { client: 'cafe', title: 'Meet the baker', reaches: 'publishing', daysAgo: 4, cover: 'bread' },
  {
    client: 'realty',
    title: 'جولة في شقق الجادرية',
    reaches: 'editing',
    daysAgo: 9,
    cover: 'towers',
    review: 'edits requested',
  },
  {
    client: 'cafe',
    title: 'The winter menu',
    reaches: 'editing',
    daysAgo: 3,
    cover: 'dish',
    review: 'second cut sent',
  },
  {
    client: 'clinic',
    title: 'تبييض الأسنان: أسئلة وأجوبة',
    reaches: 'editing',
    daysAgo: 4,
    cover: 'tooth',
    review: 'draft',
  },
  { client: 'cafe', title: 'Oud night', reaches: 'filming', daysAgo: 2 },
  { client: 'sweets', title: 'How kleicha is made', reaches: 'filming', daysAgo: 6 },
  { client: 'cafe', title: 'Ramadan evenings teaser', reaches: 'prep', daysAgo: 1 },
  { client: 'academy', title: 'Student success stories', reaches: 'prep', daysAgo: 1 },
];

const SECOND_TEAM_CLIENTS: Story['client'][] = ['clinic', 'academy'];

const DAILY_REACH = [90, 170, 260, 340, 310, 400, 450];
const RESULTS_CHART = `
  <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" font-family="sans-serif">
    <rect width="1200" height="900" fill="#ffffff"/>
    <text x="80" y="120" font-size="40" fill="#596173">Accounts reached in 7 days</text>
    <text x="80" y="240" font-size="110" font-weight="bold" fill="#14171f">184,320</text>
    ${DAILY_REACH.map((height, day) => `<rect x="${80 + day * 152}" y="${820 - height}" width="120" height="${height}" rx="16" fill="#2f7de1"/>`).join('')}
  </svg>`;

interface Cast extends Desk {
  preparer: Actor;
  photographer: Actor;
  publisher: Actor;
}

type Step = (
  as: (actor: Actor, hour: number) => WriteContext,
  cast: Cast,
  episodeId: string,
) => Promise<void>;

const FINISH_STAGE: Record<Stage, Step> = {
  async prep(as, { preparer }, episodeId) {
    await finishPreparation(as(preparer, 14), {
      episodeId,
      note: 'Script and shot list agreed with the client.',
    });
  },

  async filming(as, { photographer }, episodeId) {
    await startFilming(as(photographer, 11), { episodeId });
    await endFilming(as(photographer, 13), { episodeId, note: '' });
  },

  editing: editAndDeliver,

  async publishing(as, { publisher }, episodeId) {
    await publish(as(publisher, 15), {
      episodeId,
      postUrl: `https://social.example/reel/${episodeId.slice(0, 8)}`,
    });
    await setPromotionBudget(as(publisher, 16), { episodeId, budget: { amount: 7500, currency: 'USD' } });
    await startPromotion(as(publisher, 16), { episodeId });
  },

  async promotion(as, { publisher }, episodeId) {
    await finishPromotion(as(publisher, 16), { episodeId, note: '' });
  },

  async results(as, { publisher }, episodeId) {
    const imageId = await storeDrawing(as(publisher, 12), resultsPurpose, episodeId, RESULTS_CHART);
    await deliverResults(as(publisher, 12), { episodeId, imageId });
  },
};

async function tell(demo: Demo, story: Story, uploadCut: UploadCut): Promise<void> {
  const { client, title, reaches, daysAgo, cover = 'arch', review } = story;
  const staff = SECOND_TEAM_CLIENTS.includes(client) ? { ...demo.people, ...demo.colleagues } : demo.people;
  const cast: Cast = {
    ...staff,
    reviewer: client === 'cafe' ? demo.people.client : demo.people.operations,
    uploadCut: (context, episodeId) => uploadCut(context, episodeId, cover),
  };
  const team = {
    preparer: cast.preparer.id,
    photographer: cast.photographer.id,
    editor: cast.editor.id,
    publisher: cast.publisher.id,
  };

  const planning = demo.as(demo.people.operations, demo.at(-daysAgo, 10));
  const { episodeIds } = await createEpisodes(planning, {
    id: randomUUID(),
    clientId: demo.clientIds[client],
    titles: [title],
    team,
  });

  const finishedStages = reaches === 'the end' ? STAGES : STAGES.slice(0, STAGES.indexOf(reaches));
  for (const episodeId of episodeIds) {
    for (const [index, stage] of finishedStages.entries()) {
      await FINISH_STAGE[stage](
        (actor, hour) => demo.as(actor, demo.at(index + 1 - daysAgo, hour)),
        cast,
        episodeId,
      );
    }
    if (review) await beginReview(demo, cast, episodeId, review);
  }
}

export async function seedEpisodes(demo: Demo): Promise<void> {
  await withFootage(async (uploadCut) => {
    for (const story of STORIES) await tell(demo, story, uploadCut);
  });
}
