import { randomUUID } from 'node:crypto';
import { checkIn, checkOut, getMyShift } from '@studio/domain/attendance/endpoints';
import { listNotifications } from '@studio/domain/notifications/endpoints';
import { trashZone } from '@studio/domain/zones/endpoints';
import { expect } from 'vitest';
import { AT_THE_STUDIO, JANUARY, openStudio, SIX_HUNDRED_METRES_AWAY } from '../../../test/builders/staff.ts';
import { test } from '../../../test/companyTest.ts';

const NIGHT_SHIFT = { shiftStart: '22:00', shiftEnd: '06:00' };
const ANNEX = { id: randomUUID(), name: 'Annex', place: SIX_HUNDRED_METRES_AWAY, shiftStart: '07:00' };

test("a check-in takes the server's time, cut to the minute", async ({ company }) => {
  const { worker, setClock, dayOfWork } = await openStudio(company);
  setClock('2027-01-10', '09:12:40');

  await worker.call(checkIn, AT_THE_STUDIO);

  expect(await dayOfWork('2027-01-10')).toMatchObject({
    status: 'late',
    lateMinutes: 12,
    checkedInAt: '2027-01-10T06:12:00.000Z',
  });
});

test("the day's first check-in is the one that counts", async ({ company }) => {
  const { arrive, dayOfWork } = await openStudio(company);

  await arrive('2027-01-10');
  await arrive('2027-01-10', 90);

  expect(await dayOfWork('2027-01-10')).toMatchObject({ status: 'present' });
});

test('out of zone, the distance comes back', async ({ company }) => {
  const { worker } = await openStudio(company);

  const judgement = await worker.call(checkIn, SIX_HUNDRED_METRES_AWAY);

  expect(judgement).toMatchObject({ outcome: 'out_of_zone', distanceM: 600 });
});

test('a position out of zone records nothing', async ({ company }) => {
  const { worker } = await openStudio(company);

  await worker.call(checkIn, SIX_HUNDRED_METRES_AWAY);

  expect(await worker.call(getMyShift)).toMatchObject({ checkedInAt: null });
});

test('a mocked position records nothing', async ({ company }) => {
  const { worker } = await openStudio(company);

  await worker.call(checkIn, { ...AT_THE_STUDIO, isMocked: true });

  expect(await worker.call(getMyShift)).toMatchObject({ checkedInAt: null });
});

test("any zone counts, with the hours of the person's own", async ({ company }) => {
  const { worker, changeZone } = await openStudio(company);
  await changeZone(ANNEX);

  await worker.call(checkIn, SIX_HUNDRED_METRES_AWAY);

  expect(await worker.call(getMyShift)).toMatchObject({ lateMinutes: 60 });
});

test('a zone in the trash no longer counts', async ({ company }) => {
  const { worker, hr, changeZone } = await openStudio(company);
  await changeZone(ANNEX);

  await hr.call(trashZone, { id: ANNEX.id, reason: 'The lease ended' });

  expect(await worker.call(checkIn, SIX_HUNDRED_METRES_AWAY)).toMatchObject({ outcome: 'out_of_zone' });
});

test('without a zone, checking in is refused', async ({ company }) => {
  const guard = await company.hire('guard');

  await expect(guard.call(checkIn, AT_THE_STUDIO)).rejects.toMatchObject({ code: 'no_zone' });
});

test('a night shift belongs to the day on which it starts', async ({ company }) => {
  const { worker, changeZone, setClock } = await openStudio(company);
  await changeZone(NIGHT_SHIFT);
  setClock('2027-01-11', '00:10');

  await worker.call(checkIn, AT_THE_STUDIO);

  expect(await worker.call(getMyShift)).toMatchObject({ day: '2027-01-10', lateMinutes: 130 });
});

test('a night shift can be checked out of the next morning', async ({ company }) => {
  const { worker, changeZone, setClock, dayOfWork } = await openStudio(company);
  await changeZone(NIGHT_SHIFT);
  setClock('2027-01-10', '22:00');
  await worker.call(checkIn, AT_THE_STUDIO);

  setClock('2027-01-11', '06:45');
  await worker.call(checkOut);

  expect(await dayOfWork('2027-01-10')).toMatchObject({ extraMinutes: 45 });
});

test('checking out needs a check-in', async ({ company }) => {
  const { worker } = await openStudio(company);

  await expect(worker.call(checkOut)).rejects.toMatchObject({ code: 'not_checked_in' });
});

test('a check-in keeps the shift that applied', async ({ company }) => {
  const { arriveLate, changeZone, payslip } = await openStudio(company);
  await arriveLate(JANUARY, { 3: 5, 4: 5, 5: 5, 7: 12 });

  await changeZone({ shiftStart: '07:00' });

  expect(await payslip(JANUARY)).toMatchObject({ lateDeduction: 900 });
});

test.for(['2027-01-06', '2027-01-08'])('nobody is late on a day off: %s', async (day, { company }) => {
  const { arrive, dayOfWork } = await openStudio(company);

  await arrive(day, 120);

  expect(await dayOfWork(day)).toMatchObject({ status: 'present' });
});

test('the assistant counts three warnings, then tells of the deduction', async ({ company }) => {
  const { worker, arriveLate } = await openStudio(company);

  await arriveLate(JANUARY, { 3: 5, 4: 0, 5: 40, 7: 20, 9: 12 });

  const { items } = await worker.call(listNotifications, { feed: 'assistant' });
  expect(items.map(({ title }) => title).reverse()).toEqual([
    'Late warning 1 of 3',
    'Late warning 2 of 3',
    'Late warning 3 of 3',
    'These late minutes will be deducted',
  ]);
});

test('someone leaving a night shift cannot check in for the next', async ({ company }) => {
  const { worker, changeZone, setClock } = await openStudio(company);
  await changeZone(NIGHT_SHIFT);
  setClock('2027-01-11', '06:05');

  await expect(worker.call(checkIn, AT_THE_STUDIO)).rejects.toMatchObject({ code: 'too_early' });
});
