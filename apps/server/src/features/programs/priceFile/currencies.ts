import type { Currency } from '@studio/domain/money/money';
import { wordsOf } from './sheet.ts';

export type NamedCurrency = Currency | 'other' | 'both';

const DINAR_WORDS = 'iqd id dinar dinars iraqi دع د ع دينار دينارا دنانير عراقي عراقيا'.split(' ');
const DOLLAR_WORDS = '$ usd us dollar dollars دولار دولارا دولارات امريكي امريكيا اميركي'.split(' ');

// ALL and TOP are left out, since in a heading they are English words.
const OTHER_CODES = Intl.supportedValuesOf('currency').filter((code) => !/IQD|USD|ALL|TOP/.test(code));
const OTHER_WORDS = new Set([
  ...OTHER_CODES.map((code) => code.toLowerCase()),
  ...'euro euros pound pounds lira liras riyal riyals rial rials dirham dirhams toman yen yuan'.split(' '),
  ...'rupee rupees franc francs tl jd kd le sr rs dhs rmb'.split(' '),
  ...'jordanian kuwaiti bahraini libyan tunisian algerian canadian australian'.split(' '),
  ...'يورو جنيه ليره ريال درهم تومان يوان روبيه اردني كويتي بحريني ليبي تونسي جزايري كندي استرالي'.split(' '),
  // The neighbours' abbreviations, such as ر.س and د.إ, without their dots.
  ...'رس رق رع دا دك دب جم لل لس'.split(' '),
]);
const OTHER_DOLLAR_SIGN = /\b(?:a|au|c|ca|hk|nz|r|s)\$/i;

function currencyOfWord(word: string): NamedCurrency | undefined {
  if (DINAR_WORDS.includes(word)) return 'IQD';
  if (DOLLAR_WORDS.includes(word)) return 'USD';
  return OTHER_WORDS.has(word) || /\p{Sc}/u.test(word) ? 'other' : undefined;
}

/** The currency that is mentioned anywhere in the text. */
export function currencyIn(text: string): NamedCurrency | undefined {
  const named = new Set(wordsOf(text).flatMap((word) => currencyOfWord(word) ?? []));

  if (named.has('other') || OTHER_DOLLAR_SIGN.test(text.replaceAll('.', ''))) return 'other';
  return named.size > 1 ? 'both' : [...named][0];
}

/** Whether the text says nothing but a currency. "per hour" or "k" beside a figure changes its meaning. */
export function isOnlyCurrency(text: string): boolean {
  return wordsOf(text).every((word) => currencyOfWord(word));
}

export function withoutCurrency(words: string[]): string[] {
  return words.filter((word) => !currencyOfWord(word));
}
