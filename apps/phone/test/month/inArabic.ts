import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Name } from '../phone.tsx';
import { ARABIC_SENTENCES } from './arabicSentences.ts';

const SOURCE_FILES = path.join(__dirname, '../../../../{apps,packages}/*/src/**/*.{ts,tsx}');
const PHRASE = /en: (['"])(?<english>.+?)\1,\s+ar: '(?<arabic>.+?)'/g;
const WORDS_IN_A_PATTERN = /[^$^|()]+/g;
const DIRECTION_MARKS = '[\u2066-\u2069]*';

/** The app and the server write each phrase as `{ en, ar }`, beside the code that shows it. */
const phrases = globSync(SOURCE_FILES)
  .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(PHRASE)])
  .map((match) => match.groups);

/** One English word may have several Arabic ones. */
function translationsOf(text: string) {
  if (text in ARABIC_SENTENCES) return [ARABIC_SENTENCES[text]];
  return phrases.filter(({ english }) => english === text).map(({ arabic }) => arabic);
}

function ignoringDirectionMarks(text: string) {
  return DIRECTION_MARKS + [...text].map((letter) => RegExp.escape(letter) + DIRECTION_MARKS).join('');
}

function anyTranslationOf(text: string) {
  const patterns = translationsOf(text).map(ignoringDirectionMarks);
  return patterns.length > 0 ? `(${patterns.join('|')})` : undefined;
}

/** What an Arabic screen shows in place of an English name. What people typed stays as it is. */
export function inArabic(name: Name) {
  if (typeof name === 'string')
    return new RegExp(`^${anyTranslationOf(name) ?? ignoringDirectionMarks(name)}$`);
  return new RegExp(name.source.replace(WORDS_IN_A_PATTERN, (words) => anyTranslationOf(words) ?? words));
}
