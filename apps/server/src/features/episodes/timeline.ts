import { stageDays } from '@studio/domain/company/endpoints';
import type { StageEvent } from '@studio/domain/episodes/episode';
import { stageAfter, STAGE_OWNERS, type Stage } from '@studio/domain/episodes/stages';
import type { Instant } from '@studio/domain/time/calendar';
import { addWorkingDays } from '@studio/domain/time/workingDays';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import type { Tx } from '../../database/connect.ts';
import { readWorkCalendar } from '../company/workCalendar.ts';
import { notify } from '../notifications/notify.ts';
import { loginsOfClient } from '../people/directory.ts';
import { announceEpisode, changeEpisode, type EpisodeRow } from './access.ts';
import { episodeNotice } from './notices.ts';
import { holderOrOperations } from './team.ts';

interface NewEvent {
  kind: StageEvent['kind'];
  note?: string;
  dueAt?: Instant;
}

/** Adds a line to the timeline, under the stage that the episode is in. */
export async function recordStageEvent(
  { tx, actor, now }: WriteContext,
  episode: EpisodeRow,
  event: NewEvent,
): Promise<void> {
  await tx
    .insertInto('stageEvents')
    .values({
      episodeId: episode.id,
      stage: episode.stage,
      deadline: episode.dueAt,
      byId: actor.id,
      at: now,
      ...event,
    })
    .execute();
}

export async function deadlineOnEntering({ tx, now }: WriteContext, stage: Stage): Promise<Instant> {
  const company = await tx.selectFrom('company').select('stageDays').executeTakeFirstOrThrow();
  return addWorkingDays(now, stageDays.parse(company.stageDays)[stage], await readWorkCalendar(tx));
}

async function endOfLinkedShoot(tx: Tx, episodeId: string): Promise<Instant | undefined> {
  const shoot = await tx
    .selectFrom('appointmentEpisodes')
    .innerJoin('appointments', 'appointments.id', 'appointmentEpisodes.appointmentId')
    .select('endsAt')
    .where('episodeId', '=', episodeId)
    .executeTakeFirst();

  return shoot?.endsAt;
}

/** The only way from one stage to the next. The caller has locked the episode and checked its stage. */
export async function advanceStage(
  context: WriteContext,
  episode: EpisodeRow,
  ending: NewEvent,
): Promise<void> {
  const { tx } = context;
  const stage = stageAfter(episode.stage);
  if (!stage) throw new Error(`No stage follows ${episode.stage}.`);

  const shootEnd = stage === 'filming' ? await endOfLinkedShoot(tx, episode.id) : undefined;

  await recordStageEvent(context, episode, ending);
  const advanced = await changeEpisode(tx, episode.id, {
    stage,
    dueAt: shootEnd ?? (await deadlineOnEntering(context, stage)),
  });

  const nextToAct = await holderOrOperations(tx, advanced, STAGE_OWNERS[stage]);
  const client = await loginsOfClient(tx, episode.clientId);

  await recordAudit(context, 'stage_advanced', episode.id, { from: episode.stage, to: stage });
  await notify(context, [...nextToAct, ...client], episodeNotice('stage_advanced', advanced));
  await announceEpisode(tx, advanced);
}
