import { randomUUID } from 'node:crypto';
import { createDepartment, listDepartments } from '@studio/domain/company/endpoints';
import { listEpisodes } from '@studio/domain/episodes/endpoints';
import { expect } from 'vitest';
import { callerAt } from '../../test/caller.ts';
import { test } from '../../test/companyTest.ts';

const JSON_HEADERS = { 'content-type': 'application/json' };

test('invalid input names the field at fault', async ({ company }) => {
  const manager = await company.hire('management');

  const attempt = manager.call(createDepartment, { id: randomUUID(), name: '   ' });

  await expect(attempt).rejects.toMatchObject({ status: 400, fields: { name: 'This is required.' } });
});

test("the message for invalid input holds no field's code name", async ({ company }) => {
  const manager = await company.hire('management');

  const attempt = manager.call(listEpisodes, { clientId: 'nobody' });

  await expect(attempt).rejects.toMatchObject({
    message: 'One of the details was not accepted. This is not valid.',
  });
});

test('a fault is explained in the language that was asked for', async ({ company }) => {
  const manager = await company.hire('management');
  const inArabic = callerAt(company.url, manager.accessToken, { 'accept-language': 'ar' });

  const attempt = inArabic.call(createDepartment, { id: randomUUID(), name: '' });

  await expect(attempt).rejects.toMatchObject({ fields: { name: 'هذا الحقل مطلوب.' } });
});

test.for(['{"username":', 'null', '"text"', '[]'])('the body %s gets a 400', async (body, { company }) => {
  const response = await company.stranger.send({
    method: 'POST',
    path: '/auth/login',
    headers: JSON_HEADERS,
    body,
  });

  expect(response.status).toBe(400);
});

test('a body over a megabyte is refused', async ({ company }) => {
  const body = JSON.stringify({ username: 'a'.repeat(1024 * 1024) });

  const response = await company.stranger.send({
    method: 'POST',
    path: '/auth/login',
    headers: JSON_HEADERS,
    body,
  });

  expect(response.status).toBe(413);
});

test('a NUL character in text gets a 400', async ({ company }) => {
  const manager = await company.hire('management');

  const attempt = manager.call(createDepartment, { id: randomUUID(), name: 'Sa\0les' });

  await expect(attempt).rejects.toMatchObject({ code: 'bad_request' });
});

test('a cursor that is not ours is refused', async ({ company }) => {
  const manager = await company.hire('management');

  await expect(manager.call(listDepartments, { cursor: 'nonsense' })).rejects.toMatchObject({
    code: 'bad_cursor',
  });
});

test("a cursor whose values do not fit the list's columns is refused", async ({ company }) => {
  const manager = await company.hire('management');
  const cursor = Buffer.from('["soon", 1]').toString('base64url');

  await expect(manager.call(listEpisodes, { cursor })).rejects.toMatchObject({ code: 'bad_request' });
});
