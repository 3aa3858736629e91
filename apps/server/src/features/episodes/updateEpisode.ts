import type { InputOf } from '@studio/domain/api/endpoint';
import type * as endpoints from '@studio/domain/episodes/endpoints';
import { SEATS, STAGE_OWNERS } from '@studio/domain/episodes/stages';
import { foldForSearch } from '@studio/domain/language/search';
import type { Instant } from '@studio/domain/time/calendar';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import { requireFuture } from '../../http/requireFuture.ts';
import { notify } from '../notifications/notify.ts';
import { announceEpisode, changeEpisode, lockVisibleEpisode, type EpisodeRow } from './access.ts';
import { requireStandingContract } from './contract.ts';
import { deadlineNotice, episodeNotice } from './notices.ts';
import { refusal } from './refusals.ts';
import { holderOrOperations, seatColumns } from './team.ts';
import { recordStageEvent } from './timeline.ts';

async function moveDeadline(context: WriteContext, episode: EpisodeRow, dueAt: Instant): Promise<void> {
  const { tx, now, timeZone } = context;

  if (episode.completedAt) throw refusal('episode_completed');
  requireFuture(dueAt, now, 'dueAt');

  const moved = await changeEpisode(tx, episode.id, { dueAt });
  await recordStageEvent(context, moved, { kind: 'deadline_changed', dueAt });

  const owner = await holderOrOperations(tx, moved, STAGE_OWNERS[moved.stage]);
  await notify(context, owner, deadlineNotice('deadline_changed', moved, timeZone));
}

export async function updateEpisode(
  context: WriteContext,
  { episodeId, ...changes }: InputOf<typeof endpoints.updateEpisode>,
): Promise<void> {
  const { tx } = context;
  const before = await lockVisibleEpisode(context, episodeId);
  const { title = before.title, dueAt = before.dueAt, contractId = before.contractId, team } = changes;

  if (contractId && contractId !== before.contractId) {
    await requireStandingContract(tx, before.clientId, contractId);
  }

  const seats = await seatColumns(tx, team);
  const after = await changeEpisode(tx, episodeId, {
    title,
    searchText: foldForSearch(title),
    contractId,
    ...seats,
  });
  if (dueAt !== before.dueAt) await moveDeadline(context, after, dueAt);

  const changedSeats = SEATS.filter((seat) => after[`${seat}Id`] !== before[`${seat}Id`]);
  const newMembers = changedSeats.map((seat) => after[`${seat}Id`]).filter((userId) => userId !== null);

  await recordAudit(context, 'episode_changed', episodeId, changes);
  await notify(context, newMembers, episodeNotice('assigned', after));
  // Both teams are told, so that the episode also leaves the phones of those who lost their seat.
  await announceEpisode(tx, before);
  await announceEpisode(tx, after);
}
