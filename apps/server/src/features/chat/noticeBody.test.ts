import { expect, test } from 'vitest';
import { noticeBodyOf } from './noticeBody.ts';

test('an English message keeps its direction in an Arabic notification', () => {
  const body = noticeBodyOf({ type: 'text', body: 'Will do.', deletedAt: null });

  expect(body.ar).toBe('\u2068Will do.\u2069');
});
