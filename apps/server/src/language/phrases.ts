import { inBothLanguages, isolateIn, type Bilingual } from '@studio/domain/language/language';
import { formatMoney, type Money } from '@studio/domain/money/money';
import type { Day, Instant, Month } from '@studio/domain/time/calendar';
import { formatDateTime, formatDay, formatMonth } from '@studio/domain/time/format';

export function moneyText(money: Money): Bilingual {
  return inBothLanguages((language) => formatMoney(money, language));
}

export function dayText(day: Day): Bilingual {
  return inBothLanguages((language) => formatDay(day, language));
}

export function monthText(month: Month): Bilingual {
  return inBothLanguages((language) => formatMonth(month, language));
}

export function timeText(instant: Instant, timeZone: string): Bilingual {
  return inBothLanguages((language) => formatDateTime(instant, timeZone, language));
}

/** What a person typed, such as a name, kept in its own direction inside a sentence. */
export function typedText(text: string): Bilingual {
  return inBothLanguages((language) => isolateIn(language, text));
}

/** Joins the parts with a dot, and keeps each in its own direction. */
export function lineOf(...parts: (string | Bilingual)[]): Bilingual {
  return inBothLanguages((language) =>
    parts.map((part) => isolateIn(language, typeof part === 'string' ? part : part[language])).join(' · '),
  );
}
