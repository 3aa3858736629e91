import { addTime } from '@studio/domain/time/calendar';
import { EVERY_DAY, type Job } from '../../jobs/job.ts';
import { mediaInUse } from './mediaInUse.ts';

/** Long enough to notice a mistake, and to restore an older backup that still points to the file. */
export const DAYS_KEPT_UNUSED = 90;

/**
 * Turns a file that nothing has used for that long back into an unfinished upload, for `clearAbandonedUploads`
 * to remove. No record can attach it from then on, and a phone that still has it queued sends it again.
 */
export const releaseUnusedMedia: Job = {
  name: 'release-unused-media',
  cron: EVERY_DAY,

  async run({ db, now }) {
    const isInUse = await mediaInUse(db);
    const stored = db.updateTable('media').where('storedAt', 'is not', null);
    const unused = stored.where(({ not }) => not(isInUse));

    await stored.set({ unusedSince: null }).where('unusedSince', 'is not', null).where(isInUse).execute();
    await unused.set({ unusedSince: now }).where('unusedSince', 'is', null).execute();

    await unused
      .set({ storedAt: null, unusedSince: null })
      .where('unusedSince', '<', addTime(now, { days: -DAYS_KEPT_UNUSED }))
      .execute();
  },
};
