import { normalizeTyped } from '@studio/domain/language/typing';
import { CURRENCY_DECIMALS, zeroOrMoreMoney, type Currency, type Money } from '@studio/domain/money/money';
import type { ProblemCause } from '@studio/domain/programs/prices';
import { currencyIn, isOnlyCurrency, type NamedCurrency } from './currencies.ts';
import type { Cell, NumberCell } from './sheet.ts';

// A spreadsheet shows no more digits than this. What follows them is the noise of binary fractions.
const SPREADSHEET_PRECISION = 15;

const FIGURE_AND_ITS_UNIT = /^(\D*)(\d(?:.*\d)?)(\D*)$/;
const UNIT_CHARACTERS = /^[\p{L}\p{M}\p{Sc}\s.+]*$/u;
const NEGATIVE = /^\D*[-−]|-$|^\(.*\)$/;
const SCIENTIFIC = /\de[+-]?\d/i;
const UNGROUPED = /^(?<whole>\d+)(?:[.,٫](?<fraction>\d+))?$/;
/** One grouping mark throughout, and another mark before any decimals. */
const GROUPED =
  /^(?<whole>[1-9]\d{0,2}(?<mark>[.,٬،'’ ])\d{3}(?:\k<mark>\d{3})*)(?:(?!\k<mark>)[.,٫](?<fraction>\d+))?$/;
const ONE_DOT_THEN_THREE_DIGITS = /^[1-9]\d{0,2}\.\d{3}$/;

interface Figure {
  whole: string;
  fraction: string;
  unit: string;
  /** "1.250" can only be thousands in dinars, but in dollars it may be 1.25. */
  isAmbiguousInDollars?: boolean;
}

function figureOfNumber({ number, unit }: NumberCell): Figure | ProblemCause {
  if (number < 0) return 'out_of_range';

  const [whole = '', fraction = ''] = number.toPrecision(SPREADSHEET_PRECISION).split('.');
  return fraction.includes('e') ? 'out_of_range' : { whole, fraction, unit: normalizeTyped(unit) };
}

function figureOfText(typed: string): Figure | ProblemCause {
  const text = normalizeTyped(typed.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .replace(/(^|[\s$])\.(?=\d)/, '$1 0.')
    .trim();
  if (text === '') return 'no_price';
  if (SCIENTIFIC.test(text)) return 'rounded_number';

  const [, before = '', digits = '', after = ''] = FIGURE_AND_ITS_UNIT.exec(text) ?? [];
  const { whole, fraction = '' } = (GROUPED.exec(digits) ?? UNGROUPED.exec(digits))?.groups ?? {};
  if (!whole) return 'not_a_number';
  if (NEGATIVE.test(text)) return 'out_of_range';

  return {
    whole: whole.replace(/\D/g, ''),
    fraction,
    unit: `${before} ${after}`.replace(/[()]/g, ''),
    isAmbiguousInDollars: ONE_DOT_THEN_THREE_DIGITS.test(digits),
  };
}

function moneyOf(
  { whole, fraction, isAmbiguousInDollars }: Figure,
  currency: Currency,
): Money | ProblemCause {
  const decimals = CURRENCY_DECIMALS[currency];
  const significant = fraction.replace(/0+$/, '');

  if (currency === 'USD' && isAmbiguousInDollars) return 'ambiguous_number';
  if (significant.length > decimals) return 'too_precise';

  const price = { amount: Number(whole + significant.padEnd(decimals, '0')), currency };
  return zeroOrMoreMoney.safeParse(price).success ? price : 'out_of_range';
}

/** A currency in the row itself overrides the sheet's. A price that is given none is in dinars. */
export function readPrice(
  cell: Cell,
  currencyCell = '',
  sheetCurrency: NamedCurrency = 'IQD',
): Money | ProblemCause {
  const figure = typeof cell === 'string' ? figureOfText(cell) : figureOfNumber(cell);
  if (typeof figure === 'string') return figure;

  const currency = currencyIn(`${figure.unit} ${currencyCell}`) ?? sheetCurrency;
  if (currency === 'other' || !isOnlyCurrency(currencyCell)) return 'other_currency';
  if (currency === 'both') return 'two_currencies';
  if (!UNIT_CHARACTERS.test(figure.unit) || !isOnlyCurrency(figure.unit)) return 'not_a_number';

  return moneyOf(figure, currency);
}
