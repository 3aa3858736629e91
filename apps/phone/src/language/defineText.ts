import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import { isolateIn, LANGUAGES, type Bilingual, type Language } from '@studio/domain/language/language';
import { createInstance } from 'i18next';
import { useLanguage } from './language.ts';

/** `{{name}}` marks a gap. A phrase with plural forms is given `count`. */
interface Phrase {
  en: string | Record<'one' | 'other', string>;
  ar: string | Record<'one' | 'two' | 'few' | 'many' | 'other', string>;
}

type Values = Record<string, string | number>;

/** Takes one of the feature's own keys, or text that comes in both languages, such as a stage's name. */
export type Translate<Key extends string = never> = (text: Key | Bilingual, values?: Values) => string;

function resourcesIn(language: Language, phrases: Record<string, Phrase>): Record<string, string> {
  const resources: Record<string, string> = {};

  for (const [key, { [language]: text }] of Object.entries(phrases)) {
    if (typeof text === 'string') {
      resources[key] = text;
    } else {
      for (const [form, plural] of Object.entries({ zero: text.other, ...text }))
        resources[`${key}_${form}`] = plural;
    }
  }
  return resources;
}

function isolateValues(language: Language, values: Values): Values {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'string' ? isolateIn(language, value) : value,
    ]),
  );
}

/** A feature keeps its text in one file, with both languages side by side, and reads it with this hook. */
export function defineText<Key extends string>(phrases: Record<Key, Phrase>): () => Translate<Key> {
  const i18n = createInstance();
  void i18n.init({
    initAsync: false,
    interpolation: { escapeValue: false },
    resources: Object.fromEntries(
      LANGUAGES.map((language) => [language, { translation: resourcesIn(language, phrases) }]),
    ),
  });

  function translatorFor(language: Language): Translate<string> {
    return (text, values = {}) => {
      if (typeof text !== 'string') return text[language];

      const count = typeof values.count === 'number' ? values.count : undefined;
      return i18n.t(text, { lng: language, count, replace: isolateValues(language, values) });
    };
  }

  const translators = { en: translatorFor('en'), ar: translatorFor('ar') };

  return function useText() {
    return translators[useLanguage()];
  };
}
