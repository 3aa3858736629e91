import { STAGE_NAMES, type Stage } from '@studio/domain/episodes/stages';
import { roundedRatio } from '@studio/domain/money/arithmetic';
import { sum, totalOf } from '@studio/domain/money/sum';
import type { Report } from '@studio/domain/reports/report';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { DB } from '../../database/tables.ts';
import { count, ranked, rowCount, share, trendMonths } from './measures.ts';
import type { Scope } from './scope.ts';

const ENDINGS = sql`('finished', 'approved', 'finished_unapproved')`;

const stageEnteredAt = sql`coalesce((
  select max(earlier.at) from stage_events as earlier
  where earlier.episode_id = episodes.id and earlier.stage < stage_events.stage and earlier.kind in ${ENDINGS}
), episodes.created_at)`;

/** However many requests a version drew, it was one round. */
const editRounds = sql`(
  select count(distinct videos.id) from videos join edit_requests on edit_requests.video_id = videos.id
  where videos.episode_id = episodes.id and edit_requests.withdrawn_at is null
)`;

function stageEndings({ db }: Scope): SelectQueryBuilder<DB, 'stageEvents' | 'episodes', object> {
  return db
    .selectFrom('stageEvents')
    .innerJoin('episodes', 'episodes.id', 'stageEvents.episodeId')
    .where('episodes.deletedAt', 'is', null)
    .where(sql<boolean>`stage_events.kind in ${ENDINGS}`);
}

function endedStages(
  scope: Scope,
): Promise<{ stage: Stage; amount: number; late: number; minutes: number }[]> {
  return stageEndings(scope)
    .select(['stageEvents.stage', rowCount])
    .select([
      sql<number>`count(*) filter (where stage_events.at > stage_events.deadline)`.as('late'),
      sql<number>`round(avg(extract(epoch from stage_events.at - ${stageEnteredAt})) / 60)`.as('minutes'),
    ])
    .where(scope.instantIn('stageEvents.at').isInMonth)
    .groupBy('stageEvents.stage')
    .orderBy('stageEvents.stage')
    .execute();
}

function editingByEditor(scope: Scope): Promise<{ name: string | null; amount: number; rounds: number }[]> {
  return stageEndings(scope)
    .leftJoin('users', 'users.id', 'episodes.editorId')
    .select(['users.name', rowCount, sql<number>`sum(${editRounds})`.as('rounds')])
    .where('stageEvents.stage', '=', 'editing')
    .where(scope.instantIn('stageEvents.at').isInMonth)
    .groupBy('users.id')
    .execute();
}

function tenthsEach(total: number, among: number): number {
  return roundedRatio([total, 10], [among]);
}

export async function productionReport(scope: Scope): Promise<Report> {
  const ended = scope.instantIn('stageEvents.at');
  const [stages, editors, published] = await Promise.all([
    endedStages(scope),
    editingByEditor(scope),
    stageEndings(scope)
      .select([ended.month.as('month'), rowCount])
      .where('stageEvents.stage', '=', 'publishing')
      .where('stageEvents.kind', '=', 'finished')
      .where(ended.isInTrend)
      .groupBy('month')
      .execute(),
  ]);

  const finished = (stage: Stage): number => totalOf(stages.filter((row) => row.stage === stage));
  const edited = totalOf(editors);
  const roundsByEditor = editors.flatMap(({ name, rounds, amount }) =>
    name ? { name, amount: tenthsEach(rounds, amount) } : [],
  );

  return {
    trend: {
      title: { en: 'Episodes published', ar: 'الحلقات المنشورة' },
      unit: 'count',
      months: trendMonths(scope, published),
    },
    figures: [
      count({ en: 'Filmed', ar: 'حلقات صُوّرت' }, finished('filming')),
      count({ en: 'Completed with results', ar: 'حلقات اكتملت بنتائجها' }, finished('results')),
      share(
        { en: 'Stages that ended late', ar: 'مراحل انتهت متأخرة' },
        sum(stages.map(({ late }) => late)),
        totalOf(stages),
      ),
      {
        label: { en: 'Edit rounds an episode', ar: 'جولات التعديل لكل حلقة' },
        unit: 'tenths',
        amount: edited > 0 ? tenthsEach(sum(editors.map(({ rounds }) => rounds)), edited) : null,
      },
    ],
    breakdowns: [
      {
        title: { en: 'Stages finished', ar: 'المراحل المنجزة' },
        lines: stages.map(({ stage, amount }) => count(STAGE_NAMES[stage], amount)),
      },
      {
        title: { en: 'Mean time in each stage', ar: 'متوسط مدة كل مرحلة' },
        lines: stages.map(({ stage, minutes }) => ({
          label: STAGE_NAMES[stage],
          unit: 'minutes',
          amount: minutes,
        })),
      },
      {
        title: { en: 'Lateness by stage', ar: 'التأخير حسب المرحلة' },
        lines: stages.map(({ stage, late, amount }) => share(STAGE_NAMES[stage], late, amount)),
      },
      {
        title: { en: 'Edit rounds by editor', ar: 'جولات التعديل حسب المونتير' },
        lines: ranked('tenths', roundsByEditor),
      },
    ],
  };
}
