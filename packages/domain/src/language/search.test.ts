import { expect, test } from 'vitest';
import { foldForSearch } from './search.ts';

test.each([
  ['letter case', 'DIJLA Café', 'dijla cafe'],
  ['vowel marks', 'مُحَمَّد', 'محمد'],
  ['the forms of alef', 'أحمد إياد آمال', 'احمد اياد امال'],
  ['teh marbuta', 'دجلة', 'دجله'],
  ['the forms of yeh', 'مصطفى', 'مصطفي'],
  ['stretched letters', 'بغـــداد', 'بغداد'],
  ['the digit set', 'الحلقة ١٢', 'الحلقه 12'],
])('search ignores %s', (_difference, written, folded) => {
  expect(foldForSearch(written)).toBe(folded);
});
