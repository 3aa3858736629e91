import { addTime } from '@studio/domain/time/calendar';
import { EVERY_DAY, type Job } from '../../jobs/job.ts';
import { DAYS_KEPT_UNUSED } from '../uploads/releaseUnusedMedia.ts';

/** A withdrawn version's row stays, to hold its number, so its files would never count as unused. */
export const clearWithdrawnVideos: Job = {
  name: 'clear-withdrawn-videos',
  cron: EVERY_DAY,

  async run({ db, now, services }) {
    const withdrawn = await db
      .selectFrom('videos')
      .select('id')
      .where('withdrawnAt', '<', addTime(now, { days: -DAYS_KEPT_UNUSED }))
      .where('filesClearedAt', 'is', null)
      .execute();

    for (const { id } of withdrawn) {
      await services.media.removeAll(id);
      await db.updateTable('videos').set({ filesClearedAt: now }).where('id', '=', id).execute();
    }
  },
};
