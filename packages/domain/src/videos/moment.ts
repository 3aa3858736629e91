import { Duration } from 'luxon';

const SECONDS_PER_HOUR = 3600;

/** A length or a place in a video, as a player shows it: 0:07, 12:40, 1:02:03. */
export function formatMoment(seconds: number): string {
  const duration = Duration.fromObject({ seconds: Math.floor(seconds) }, { locale: 'en-US' });
  return duration.toFormat(seconds < SECONDS_PER_HOUR ? 'm:ss' : 'h:mm:ss');
}
