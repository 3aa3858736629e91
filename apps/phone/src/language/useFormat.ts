import { isolateIn } from '@studio/domain/language/language';
import { formatMoney, type Money } from '@studio/domain/money/money';
import { inZone, type Day, type Instant, type Month } from '@studio/domain/time/calendar';
import {
  formatDateTime,
  formatDay,
  formatMonth,
  formatShortMonth,
  formatTime,
} from '@studio/domain/time/format';
import { formatTimeOfDay, type TimeOfDay } from '@studio/domain/time/timeOfDay';
import { useMemo } from 'react';
import { serverNow } from '../accounts/clock.ts';
import { useAccount } from '../accounts/hooks.ts';
import { defineText } from './defineText.ts';
import { useLanguage } from './language.ts';

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Shown where there is nothing to work a figure out from. */
export const NO_FIGURE = '—';

const NO_MONEY: Money = { amount: 0, currency: 'IQD' };

const useText = defineText({
  span: { en: '{{from}} to {{until}}', ar: 'من {{from}} إلى {{until}}' },
  minutes: {
    en: '{{count}} min',
    ar: {
      one: 'دقيقة',
      two: 'دقيقتين',
      few: '{{count}} دقائق',
      many: '{{count}} دقيقة',
      other: '{{count}} دقيقة',
    },
  },
  hours: {
    en: { one: '1 hour', other: '{{count}} hours' },
    ar: {
      one: 'ساعة',
      two: 'ساعتين',
      few: '{{count}} ساعات',
      many: '{{count}} ساعة',
      other: '{{count}} ساعة',
    },
  },
  days: {
    en: { one: '1 day', other: '{{count}} days' },
    ar: { one: 'يوم', two: 'يومين', few: '{{count}} أيام', many: '{{count}} يوماً', other: '{{count}} يوم' },
  },
});

/** Keeps a line from breaking between a time and its AM or PM. */
function unbroken(time: string): string {
  return time.replace(/ (\S+)$/, '\u00a0$1');
}

/** In the person's language and the company's time zone. */
export interface Format {
  time(instant: Instant): string;
  timeOfDay(time: TimeOfDay): string;
  dateTime(instant: Instant): string;
  day(day: Day): string;
  month(month: Month): string;
  shortMonth(month: Month): string;
  money(money: Money): string;
  dinars(amount: number): string;
  /** One total for each currency, side by side: "250,000 IQD + $40.00". */
  totals(totals: Money[]): string;
  /** In its largest whole unit: "40 min", "3 hours", "2 days". */
  roughDuration(minutes: number): string;
  /** Takes two formatted times or days: "9:00 AM to 5:00 PM". */
  span(from: string, until: string): string;
  /** Joins the parts that are there with a dot, and keeps each in its own direction. */
  line(...parts: (string | null | undefined | false)[]): string;
}

export function useFormat(): Format {
  const t = useText();
  const language = useLanguage();
  const account = useAccount();

  return useMemo(() => {
    const { timeZone } = account;
    const currentYear = inZone(serverNow(account), timeZone).year;

    return {
      time: (instant) => unbroken(formatTime(instant, timeZone, language)),
      timeOfDay: (time) => unbroken(formatTimeOfDay(time, language)),
      dateTime: (instant) => unbroken(formatDateTime(instant, timeZone, language, currentYear)),
      day: (day) => formatDay(day, language, currentYear),
      month: (month) => formatMonth(month, language),
      shortMonth: (month) => formatShortMonth(month, language),
      money: (money) => formatMoney(money, language),
      dinars: (amount) => formatMoney({ amount, currency: 'IQD' }, language),
      totals: (totals) =>
        (totals.length > 0 ? totals : [NO_MONEY]).map((total) => formatMoney(total, language)).join(' + '),
      span: (from, until) => t('span', { from, until }),
      line: (...parts) => parts.flatMap((part) => (part ? isolateIn(language, part) : [])).join(' · '),

      roughDuration(minutes) {
        if (minutes >= MINUTES_PER_DAY) return t('days', { count: Math.floor(minutes / MINUTES_PER_DAY) });
        if (minutes >= MINUTES_PER_HOUR) return t('hours', { count: Math.floor(minutes / MINUTES_PER_HOUR) });
        return t('minutes', { count: Math.floor(minutes) });
      },
    };
  }, [t, language, account]);
}
