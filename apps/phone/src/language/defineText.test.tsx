import { renderHook } from '@testing-library/react-native';
import { defineText } from './defineText.ts';
import { LanguageContext } from './language.ts';

const useText = defineText({
  days: {
    en: { one: '1 day', other: '{{count}} days' },
    ar: { one: 'يوم', two: 'يومان', few: '{{count}} أيام', many: '{{count}} يوماً', other: '{{count}} يوم' },
  },
  by: { en: 'By {{name}}', ar: 'بواسطة {{name}}' },
});

async function translatorFor(language: 'en' | 'ar') {
  const wrapper = ({ children }) => <LanguageContext value={language}>{children}</LanguageContext>;
  return (await renderHook(useText, { wrapper })).result.current;
}

test.each([
  [0, '0 يوم'],
  [2, 'يومان'],
  [3, '3 أيام'],
  [11, '11 يوماً'],
])('Arabic counts %i days as "%s"', async (count, text) => {
  const t = await translatorFor('ar');

  expect(t('days', { count })).toBe(text);
});

test('an Arabic name is isolated inside an English sentence', async () => {
  const t = await translatorFor('en');

  expect(t('by', { name: 'سارة' })).toBe('By \u2068سارة\u2069');
});

test("a person's text is never read as a template", async () => {
  const t = await translatorFor('en');

  expect(t('by', { name: '$t(days) {{name}} <b>&' })).toBe('By $t(days) {{name}} <b>&');
});
