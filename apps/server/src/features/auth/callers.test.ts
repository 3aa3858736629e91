import { expect } from 'vitest';
import { test } from '../../../test/companyTest.ts';
import { callerWithToken } from './callers.ts';

test('tokens that are looked up together each find their own holder', async ({ company }) => {
  const editor = await company.hire('editor');
  const guard = await company.hire('guard');
  const tokens = [guard.accessToken, 'unknown', editor.accessToken, guard.accessToken];

  const callers = await Promise.all(
    tokens.map((token) => callerWithToken(company.db, token, company.clock.now())),
  );

  expect(callers.map((caller) => caller?.id)).toEqual([guard.id, undefined, editor.id, guard.id]);
});
