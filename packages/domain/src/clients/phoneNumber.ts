import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { explained } from '../api/fields.ts';
import { leftToRight } from '../language/language.ts';
import { normalizeTyped } from '../language/typing.ts';

function toInternational(typed: string): string {
  return parsePhoneNumberFromString(normalizeTyped(typed), 'IQ')?.number ?? typed;
}

/** Takes a number as people write it in Iraq, or with any country's code, and stores it as +964…. */
export const phoneNumber = z
  .string()
  .trim()
  .min(1)
  .max(40)
  .overwrite(toInternational)
  .refine(
    (number) => parsePhoneNumberFromString(number)?.isValid(),
    explained({ en: 'Enter a phone number, such as 0770 123 4567.', ar: 'أدخل رقم هاتف، مثل 07701234567.' }),
  );

export function formatPhoneNumber(number: string): string {
  return leftToRight(parsePhoneNumberFromString(number)?.formatInternational() ?? number);
}
