export const LANGUAGES = ['en', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One piece of text in every language, so that a missing translation is a type error. */
export type Bilingual = Record<Language, string>;

export function inBothLanguages(write: (language: Language) => string): Bilingual {
  return { en: write('en'), ar: write('ar') };
}

/** For what a person typed, such as a name, where text in both languages is wanted. */
export function untranslated(text: string): Bilingual {
  return { en: text, ar: text };
}

const ARABIC_LETTER = /[\u0600-\u06ff]/;

/** Keeps a name or a title from reordering the sentence around it when their directions differ. */
export function isolateIn(language: Language, text: string): string {
  const isAllLeftToRight = language === 'en' && !ARABIC_LETTER.test(text);
  return isAllLeftToRight ? text : `\u2068${text}\u2069`;
}

/** For phone numbers, handles, links and document numbers, which read left to right in Arabic too. */
export function leftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}
