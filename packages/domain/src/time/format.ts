import type { Language } from '../language/language.ts';
import { dayOf, inZone, type Day, type Instant, type Month } from './calendar.ts';

// Our own tables, because phones differ in which locales they carry and few have Iraq's month names.
const MONTH_NAMES: Record<Language, string[]> = {
  en: 'January February March April May June July August September October November December'.split(' '),
  ar: 'كانون الثاني،شباط،آذار،نيسان،أيار،حزيران،تموز،آب،أيلول،تشرين الأول،تشرين الثاني،كانون الأول'.split(
    '،',
  ),
};
const SHORT_ARABIC_MONTHS = 'ك2 شباط آذار نيسان أيار حزيران تموز آب أيلول ت1 ت2 ك1'.split(' ');
const WEEKDAY_NAMES: Record<Language, string[]> = {
  en: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
  ar: ['الاثنين', 'الثلاثاء', 'الأربعاء', 'الخميس', 'الجمعة', 'السبت', 'الأحد'],
};
const BEFORE_NOON = { en: 'AM', ar: 'ص' };
const AFTER_NOON = { en: 'PM', ar: 'م' };
const COMMA = { en: ',', ar: '،' };

function monthName(month: number, language: Language): string {
  return MONTH_NAMES[language][month - 1] ?? '';
}

export function weekdayName(weekday: number, language: Language): string {
  return WEEKDAY_NAMES[language][weekday - 1] ?? '';
}

/** "3:05 PM" */
export function formatClock({ hour, minute }: { hour: number; minute: number }, language: Language): string {
  const half = hour < 12 ? BEFORE_NOON : AFTER_NOON;
  return `${hour % 12 || 12}:${String(minute).padStart(2, '0')} ${half[language]}`;
}

export function formatTime(instant: Instant, timeZone: string, language: Language): string {
  return formatClock(inZone(instant, timeZone), language);
}

/** "Sun 10 Jan 2027". The year is left out when it is `currentYear`. */
export function formatDay(day: Day, language: Language, currentYear?: number): string {
  const date = inZone(day, 'utc');
  const name = monthName(date.month, language);

  const month = language === 'en' ? name.slice(0, 3) : name;
  const year = date.year === currentYear ? '' : ` ${date.year}`;
  return `${weekdayName(date.weekday, language)} ${date.day} ${month}${year}`;
}

/** "Sun 10 Jan 2027, 3:05 PM" */
export function formatDateTime(
  instant: Instant,
  timeZone: string,
  language: Language,
  currentYear?: number,
): string {
  const day = formatDay(dayOf(instant, timeZone), language, currentYear);
  return `${day}${COMMA[language]} ${formatTime(instant, timeZone, language)}`;
}

/** "January 2027" */
export function formatMonth(month: Month, language: Language): string {
  const date = inZone(month, 'utc');
  return `${monthName(date.month, language)} ${date.year}`;
}

/** "Jan", for the foot of a chart. */
export function formatShortMonth(month: Month, language: Language): string {
  const number = inZone(month, 'utc').month;
  return language === 'en'
    ? monthName(number, language).slice(0, 3)
    : (SHORT_ARABIC_MONTHS[number - 1] ?? '');
}
