import { addTime, type Instant } from '@studio/domain/time/calendar';
import { sql, type RawBuilder } from 'kysely';
import { inTransaction, type ChangeContext } from '../../context.ts';
import { EVERY_HOUR, type Job } from '../../jobs/job.ts';
import { removeUpload } from '../../media/ownMedia.ts';

const DAYS_OF_SILENCE = 7;

/** Goes by the last chunk and not by the first, so that no upload is too slow to finish. */
function isAbandoned(now: Instant): RawBuilder<boolean> {
  const silentSince = addTime(now, { days: -DAYS_OF_SILENCE });
  return sql`stored_at is null and coalesce(last_chunk_at, created_at) < ${silentSince}`;
}

/**
 * The files go inside the transaction. Its lock makes a phone that comes back wait until they are gone, so that
 * nothing which it sends afresh is removed. After a failure the row is still there for the next run.
 */
async function clearIfStillAbandoned({ tx, now, services }: ChangeContext, mediaId: string): Promise<void> {
  const deleted = await tx
    .deleteFrom('media')
    .where('id', '=', mediaId)
    .where(isAbandoned(now))
    .returning('id')
    .executeTakeFirst();
  if (!deleted) return;

  await removeUpload(services.media, mediaId);
  await services.media.removeAll(mediaId);
}

export const clearAbandonedUploads: Job = {
  name: 'clear-abandoned-uploads',
  cron: EVERY_HOUR,

  async run(context) {
    const { db, now } = context;
    const abandoned = await db.selectFrom('media').select('id').where(isAbandoned(now)).execute();

    for (const { id } of abandoned) {
      await inTransaction(context, (changing) => clearIfStillAbandoned(changing, id));
    }
  },
};
