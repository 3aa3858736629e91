import { addTime } from '@studio/domain/time/calendar';
import { EVERY_HOUR, type Job } from '../../jobs/job.ts';
import { removeUpload } from '../../media/ownMedia.ts';

const DAYS_OF_SILENCE = 7;

/** Goes by the last chunk and not by the first, so that no upload is too slow to finish. */
export const clearAbandonedUploads: Job = {
  name: 'clear-abandoned-uploads',
  cron: EVERY_HOUR,

  async run({ db, now, services: { media: store } }) {
    const abandoned = await db
      .selectFrom('media')
      .select('id')
      .where('storedAt', 'is', null)
      .where(
        ({ fn }) => fn.coalesce('lastChunkAt', 'createdAt'),
        '<',
        addTime(now, { days: -DAYS_OF_SILENCE }),
      )
      .execute();

    // The row goes last, so that the next run finds whatever a crash left.
    for (const { id } of abandoned) {
      await removeUpload(store, id);
      await store.removeAll(id);
      await db.deleteFrom('media').where('id', '=', id).execute();
    }
  },
};
