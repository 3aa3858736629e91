import { expect, test } from 'vitest';
import { phoneNumber } from './phoneNumber.ts';

test.each(['0770 123 4567', '+964 770 123 4567', '009647701234567', '9647701234567', '٠٧٧٠١٢٣٤٥٦٧'])(
  'stores %j in one form',
  (typed) => {
    expect(phoneNumber.parse(typed)).toBe('+9647701234567');
  },
);

test('a number with a digit missing is refused', () => {
  expect(phoneNumber.safeParse('0770 123 456').success).toBe(false);
});
