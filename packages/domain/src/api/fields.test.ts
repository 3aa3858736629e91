import { expect, test } from 'vitest';
import { instant, webLink } from './fields.ts';

test('an instant with an offset is stored in UTC', () => {
  expect(instant.parse('2027-01-10T12:00:00+03:00')).toBe('2027-01-10T09:00:00.000Z');
});

test.each(['tomorrow', '2027-02-30T00:00:00Z', '0000-01-01T00:00:00Z'])('%j is no instant', (text) => {
  expect(instant.safeParse(text).success).toBe(false);
});

test('a link that would run a script is refused', () => {
  expect(webLink.safeParse('javascript:alert(1)').success).toBe(false);
});
