const EASTERN_DIGITS = /[٠-٩۰-۹]/g;
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const DIGITS_PER_UNICODE_ROW = 16;

/** Gives Western digits, and drops the invisible marks that come along with pasted Arabic text. */
export function normalizeTyped(text: string): string {
  return text
    .replace(DIRECTION_MARKS, '')
    .replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % DIGITS_PER_UNICODE_ROW))
    .trim();
}

const GROUPING_MARKS = /[,٬،\s]/g;
const TYPED_NUMBER = /^(\d+|\d{1,3}(?:[,٬،\s]\d{3})+)(?:[.٫](\d+))?$/;

/**
 * Reads a typed number as a whole count of its smallest unit: "12.5" with two decimals is 1250.
 * Gives NaN for text that is no number, or that has more decimals than allowed.
 */
export function parseTypedNumber(text: string, decimals = 0): number {
  const [, whole, fraction = ''] = TYPED_NUMBER.exec(normalizeTyped(text)) ?? [];
  if (whole === undefined || fraction.length > decimals) return NaN;

  return Number(whole.replace(GROUPING_MARKS, '') + fraction.padEnd(decimals, '0'));
}

/** The reverse of `parseTypedNumber`: 125050 with two decimals is "1,250.50". */
export function formatNumber(units: number, decimals = 0): string {
  const digits = String(Math.abs(units)).padStart(decimals + 1, '0');
  const point = digits.length - decimals;

  const sign = units < 0 ? '−' : '';
  const whole = digits.slice(0, point).replace(/\B(?=(\d{3})+$)/g, ',');
  const fraction = decimals > 0 ? `.${digits.slice(point)}` : '';
  return sign + whole + fraction;
}
