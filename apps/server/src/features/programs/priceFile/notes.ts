import { currencyIn, isOnlyCurrency, type NamedCurrency } from './currencies.ts';
import { lineOf, wordsOf, type SheetRow } from './sheet.ts';

/** As in "All prices in USD", "Currency: USD" or "الأسعار بالدولار". */
const NOTE_OF_UNIT = /(?:\bprices?\b.*\bin |\bcurrency\b|العمل[ةه]|(?:سعر|سعار).* (?=بال))(.+)/i;
/** As in "call us", which is not the United States. */
const THE_PRONOUN_US = /\b[Uu]s\b/g;
const IN_BRACKETS = /\((.+?)\)/;
const YEAR = /^20\d\d$/;

const PRICE_WORDS = 'price prices rates amounts currency سعر اسعار مبالغ عمله'.split(' ');
const WORDS_OF_A_NOTE = [
  ...PRICE_WORDS,
  ...'note all the name item list above below are is given listed quoted shown in'.split(' '),
  ...'ملاحظه جميع كل كافه اسم قايمه اعلاه ادناه'.split(' '),
];

export function unitNotedIn(row: SheetRow): string {
  return NOTE_OF_UNIT.exec(lineOf(row))?.[1]?.replace(THE_PRONOUN_US, '') ?? '';
}

/** From a row that says nothing else: "All prices are in USD", but not "Prices can be paid in USD". */
export function currencyDeclaredBy(row: SheetRow): NamedCurrency | undefined {
  const words = wordsOf(lineOf(row));
  if (!words.some((word) => PRICE_WORDS.includes(word))) return undefined;

  const rest = words.filter((word) => !WORDS_OF_A_NOTE.includes(word) && !YEAR.test(word));
  return isOnlyCurrency(rest.join(' ')) ? currencyIn(lineOf(row)) : undefined;
}

/** From "Sumer Studio packages (USD)" or "Reel ($)". Empty when the brackets hold anything else. */
export function unitInBrackets(text: string): string {
  const [, bracketed = ''] = IN_BRACKETS.exec(text) ?? [];
  return isOnlyCurrency(bracketed) ? bracketed : '';
}

/** A title may say more than a note. */
export function currencyOfTitle(row: SheetRow): NamedCurrency | undefined {
  return currencyDeclaredBy(row) ?? currencyIn(`${unitNotedIn(row)} ${unitInBrackets(lineOf(row))}`);
}

/** A heading that quotes a rate, as in "Price (1 USD = 1480)", does not say which side the prices are on. */
export function currencyOfHeading(heading: string): NamedCurrency | undefined {
  const currency = currencyIn(heading);
  return currency && heading.includes('=') ? 'both' : currency;
}
