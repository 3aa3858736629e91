import { randomUUID } from 'node:crypto';
import {
  checkOutVisitor,
  countVisitors,
  getVisitor,
  logVisitor,
  removeVisitor,
  undoVisitorCheckOut,
  VISITOR_PHOTO_UPLOAD,
} from '@studio/domain/visitors/endpoints';
import { expect } from 'vitest';
import { test } from '../../../test/companyTest.ts';
import { noticeKindsOf } from '../../../test/notifications.ts';
import { picture } from '../../../test/pictures.ts';
import type { Company, Person } from '../../../test/startCompany.ts';

const name = 'Ahmed Sami';

async function withVisitor(company: Company) {
  const guard = await company.hire('guard');
  const { id: visitorId } = await guard.call(logVisitor, { id: randomUUID(), name, hasNoCamera: true });
  return { guard, visitorId };
}

async function photoBy(guard: Person) {
  return guard.upload(VISITOR_PHOTO_UPLOAD, undefined, await picture().jpeg().toBuffer());
}

test('a visitor is announced to sales and PR', async ({ company }) => {
  const people = [await company.hire('sales'), await company.hire('pr')];

  await withVisitor(company);

  expect(await Promise.all(people.map((person) => noticeKindsOf(person)))).toEqual([
    ['visitor'],
    ['visitor'],
  ]);
});

test('a photo is required while the camera works', async ({ company }) => {
  const guard = await company.hire('guard');

  await expect(guard.call(logVisitor, { id: randomUUID(), name })).rejects.toMatchObject({
    code: 'photo_required',
  });
});

test("sales can fetch the visitor's photo", async ({ company }) => {
  const guard = await company.hire('guard');
  const sales = await company.hire('sales');
  const { id } = await guard.call(logVisitor, { id: randomUUID(), name, photoId: await photoBy(guard) });

  const { photo } = await sales.call(getVisitor, { visitorId: id });

  expect((await fetch(`${company.url}${photo?.path}/thumbnail.webp`)).status).toBe(200);
});

test("a guard cannot attach another guard's photo", async ({ company }) => {
  const guard = await company.hire('guard');
  const photoId = await photoBy(await company.hire('guard'));

  await expect(guard.call(logVisitor, { id: randomUUID(), name, photoId })).rejects.toMatchObject({
    code: 'upload_missing',
  });
});

test('a visitor who is checked out still counts for today', async ({ company }) => {
  const { guard, visitorId } = await withVisitor(company);

  await guard.call(checkOutVisitor, { visitorId });

  expect(await guard.call(countVisitors)).toEqual({ inside: 0, today: 1 });
});

test('a second check-out keeps the first time', async ({ company }) => {
  const { guard, visitorId } = await withVisitor(company);
  const firstTime = company.clock.now();
  await guard.call(checkOutVisitor, { visitorId });
  company.clock.advance({ minutes: 5 });

  await guard.call(checkOutVisitor, { visitorId });

  expect((await guard.call(getVisitor, { visitorId })).outAt).toBe(firstTime);
});

test('a mistaken check-out can be undone', async ({ company }) => {
  const { guard, visitorId } = await withVisitor(company);
  await guard.call(checkOutVisitor, { visitorId });

  await guard.call(undoVisitorCheckOut, { visitorId });

  expect(await guard.call(countVisitors)).toEqual({ inside: 1, today: 1 });
});

test("after the company's midnight, someone never checked out is inside but not of today", async ({
  company,
}) => {
  const { guard } = await withVisitor(company);

  company.clock.set('2027-01-11T00:00+03:00');

  expect(await guard.call(countVisitors)).toEqual({ inside: 1, today: 0 });
});

test('a removed visitor is no longer counted', async ({ company }) => {
  const { guard, visitorId } = await withVisitor(company);

  await guard.call(removeVisitor, { visitorId });

  expect(await guard.call(countVisitors, {})).toEqual({ inside: 0, today: 0 });
});

test('removing a visitor takes back the notification about them alone', async ({ company }) => {
  const sales = await company.hire('sales');
  await withVisitor(company);
  const { guard, visitorId } = await withVisitor(company);

  await guard.call(removeVisitor, { visitorId });

  expect(await noticeKindsOf(sales)).toEqual(['visitor']);
});

test('removing a visitor takes back the notification from someone who has stopped standing in', async ({
  company,
}) => {
  const operations = await company.hire('operations');
  const { guard, visitorId } = await withVisitor(company);
  await company.hire('sales');

  await guard.call(removeVisitor, { visitorId });

  expect(await noticeKindsOf(operations)).toEqual([]);
});

test('sales cannot remove a visitor', async ({ company }) => {
  const sales = await company.hire('sales');
  const { visitorId } = await withVisitor(company);

  await expect(sales.call(removeVisitor, { visitorId })).rejects.toMatchObject({ code: 'forbidden' });
});
