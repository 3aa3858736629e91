import { addTime } from '@studio/domain/time/calendar';
import { EVERY_HOUR, type Job } from '../../jobs/job.ts';
import { GUESS_WINDOW_MINUTES } from './guessing.ts';
import { REFRESH_TOKEN_DAYS } from './tokens.ts';

export const clearExpiredCredentials: Job = {
  name: 'clear-expired-credentials',
  cron: EVERY_HOUR,

  async run({ db, now }) {
    await db
      .deleteFrom('tokens')
      .where('issuedAt', '<', addTime(now, { days: -REFRESH_TOKEN_DAYS }))
      .execute();
    await db
      .deleteFrom('failedGuesses')
      .where('at', '<', addTime(now, { minutes: -GUESS_WINDOW_MINUTES }))
      .execute();
  },
};
