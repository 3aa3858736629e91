import { decideRequest } from '@studio/domain/requests/endpoints';
import { expect } from 'vitest';
import { JANUARY, openStudio, type Studio } from '../../../test/builders/staff.ts';
import { test } from '../../../test/companyTest.ts';

/** The month's third exception, asked 20 minutes into the shift of 12 January. */
async function referredException({ askException }: Studio) {
  await askException('2027-01-03', '09:00');
  await askException('2027-01-04', '09:00');
  return (await askException('2027-01-12', '09:20')).id;
}

test('only the first two exceptions of each month pass by themselves', async ({ company }) => {
  const { askException } = await openStudio(company);

  const verdicts = [];
  for (const day of ['01-04', '01-12', '01-20', '02-01'])
    verdicts.push((await askException(`2027-${day}`)).verdict);

  expect(verdicts).toEqual(['auto_approved', 'auto_approved', 'referred', 'auto_approved']);
});

test('a rejected exception does not count', async ({ company }) => {
  const studio = await openStudio(company);

  await studio.manager.call(decideRequest, {
    requestId: await referredException(studio),
    verdict: 'rejected',
  });

  expect((await studio.askException('2027-01-13')).reason).toContain('exception 3 of the month');
});

test('an exception that is approved later takes its place among the late arrivals', async ({ company }) => {
  const studio = await openStudio(company);
  const requestId = await referredException(studio);
  await studio.arriveLate(JANUARY, { 10: 5, 11: 10, 13: 45, 14: 12 });
  expect(await studio.payslip(JANUARY)).toMatchObject({ lateDeduction: 900 });

  await studio.manager.call(decideRequest, { requestId, verdict: 'approved' });

  expect(await studio.payslip(JANUARY)).toMatchObject({ lateDeduction: 4275 });
});

test('an approved exception comes before a later check-in of that day', async ({ company }) => {
  const studio = await openStudio(company);
  const requestId = await referredException(studio);
  await studio.arrive('2027-01-12', 180);

  await studio.manager.call(decideRequest, { requestId, verdict: 'approved' });

  expect(await studio.dayOfWork('2027-01-12')).toMatchObject({ lateMinutes: 20, source: 'exception' });
});

test('a day has one waiting exception', async ({ company }) => {
  const studio = await openStudio(company);
  await referredException(studio);

  await expect(studio.askException('2027-01-12')).rejects.toMatchObject({ code: 'exception_waiting' });
});

test('someone who has checked in needs no exception', async ({ company }) => {
  const { arrive, askException } = await openStudio(company);
  await arrive('2027-01-12');

  await expect(askException('2027-01-12')).rejects.toMatchObject({ code: 'already_checked_in' });
});

test('approving an exception from during the shift lifts a confirmed absence', async ({ company }) => {
  const studio = await openStudio(company);
  const requestId = await referredException(studio);
  studio.setClock('2027-01-13');
  await studio.rule('2027-01-12', 'absent');

  await studio.manager.call(decideRequest, { requestId, verdict: 'approved' });

  expect(await studio.dayOfWork('2027-01-12')).toMatchObject({ status: 'late' });
});

test('an exception from after the shift leaves a confirmed absence standing', async ({ company }) => {
  const { setClock, rule, askException, dayOfWork } = await openStudio(company);
  setClock('2027-01-12', '17:05');
  await rule('2027-01-12', 'absent');

  await askException('2027-01-12', '20:00');

  expect(await dayOfWork('2027-01-12')).toMatchObject({ status: 'absent' });
});

test('confirming an absence reverses an exception that was granted by mistake', async ({ company }) => {
  const { askException, setClock, rule, payslip } = await openStudio(company);
  await askException('2027-01-12', '09:00');
  setClock('2027-01-13');
  expect(await payslip(JANUARY)).toMatchObject({ net: 900_000 });

  await rule('2027-01-12', 'absent');

  expect(await payslip(JANUARY)).toMatchObject({ net: 864_000 });
});
