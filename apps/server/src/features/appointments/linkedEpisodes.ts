import { NOT_YET_FILMED } from '@studio/domain/appointments/appointment';
import type { WriteContext } from '../../context.ts';
import { notFound } from '../../http/refusals.ts';
import { announceEpisode, lockVisibleEpisode, type EpisodeRow } from '../episodes/access.ts';
import { updateEpisode } from '../episodes/updateEpisode.ts';
import type { AppointmentRow } from './access.ts';
import { refusal } from './refusals.ts';

function lockUnfilmedEpisodes({ tx }: WriteContext, appointmentId: string): Promise<EpisodeRow[]> {
  const linked = tx
    .selectFrom('appointmentEpisodes')
    .select('episodeId')
    .where('appointmentId', '=', appointmentId);

  return tx
    .selectFrom('episodes')
    .selectAll()
    .where('id', 'in', linked)
    .where('stage', 'in', NOT_YET_FILMED)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Those that were filmed stay linked, as the record of the shoot. Deadlines stay as they are. */
export async function unlinkEpisodes(context: WriteContext, appointmentId: string): Promise<void> {
  for (const episode of await lockUnfilmedEpisodes(context, appointmentId)) {
    await context.tx.deleteFrom('appointmentEpisodes').where('episodeId', '=', episode.id).execute();
    await announceEpisode(context.tx, episode);
  }
}

/** Takes each episode from any other shoot, and seats this shoot's photographer on it. */
export async function linkEpisodes(
  context: WriteContext,
  appointment: AppointmentRow,
  episodeIds: string[],
): Promise<void> {
  const { tx } = context;

  for (const episodeId of episodeIds.toSorted()) {
    const episode = await lockVisibleEpisode(context, episodeId);
    if (episode.clientId !== appointment.clientId) throw notFound();
    if (!NOT_YET_FILMED.includes(episode.stage))
      throw refusal('episode_already_filmed', { title: episode.title });

    await tx
      .insertInto('appointmentEpisodes')
      .values({ episodeId, appointmentId: appointment.id })
      .onConflict((conflict) => conflict.column('episodeId').doUpdateSet({ appointmentId: appointment.id }))
      .execute();

    if (episode.photographerId !== appointment.photographerId)
      await updateEpisode(context, { episodeId, team: { photographer: appointment.photographerId } });
  }
}

/** An episode that is still in preparation takes this deadline when it enters filming. */
export async function makeFilmingDueAtEnd(
  context: WriteContext,
  { id, endsAt }: AppointmentRow,
): Promise<void> {
  for (const episode of await lockUnfilmedEpisodes(context, id)) {
    const hasOtherDeadline = episode.stage === 'filming' && episode.dueAt !== endsAt;

    if (hasOtherDeadline && !episode.deletedAt)
      await updateEpisode(context, { episodeId: episode.id, dueAt: endsAt, team: {} });
    else await announceEpisode(context.tx, episode);
  }
}
