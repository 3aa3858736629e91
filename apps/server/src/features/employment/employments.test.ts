import { getEmployment, setEmployment } from '@studio/domain/employment/endpoints';
import { setLoginActive } from '@studio/domain/people/endpoints';
import { payOutAdvance } from '@studio/domain/requests/endpoints';
import { expect } from 'vitest';
import { dinars } from '../../../test/builders/clientMoney.ts';
import { FEBRUARY, JANUARY, openStudio } from '../../../test/builders/staff.ts';
import { test } from '../../../test/companyTest.ts';
import { noticeKindsOf } from '../../../test/notifications.ts';
import { runPayroll } from '../payroll/runPayroll.ts';

test('a first day of years ago brings no payslips from before the app was set up', async ({ company }) => {
  const { hr, accounts, userId } = await openStudio(company);
  await hr.call(setEmployment, { userId, zoneId: null, joinedOn: '2019-05-01', leftOn: null });

  await company.runJob(runPayroll.name);

  expect(await noticeKindsOf(accounts, 'assistant')).toEqual([]);
});

test('someone who is reactivated after payday gets the missed days on the next payslip', async ({
  company,
}) => {
  const { manager, userId, setClock, pay, payslip } = await openStudio(company, dinars(1_000_000));
  setClock('2027-01-16');
  await manager.call(setLoginActive, { userId, active: false });
  await pay(JANUARY);

  await manager.call(setLoginActive, { userId, active: true });

  expect(await payslip(FEBRUARY)).toMatchObject({ net: 1_520_000 });
});

test("saving a deactivated person's form does not end their pay for good", async ({ company }) => {
  const { hr, manager, userId, zoneId, payslip } = await openStudio(company);
  await manager.call(setLoginActive, { userId, active: false });
  const { joinedOn, leftOn } = await hr.call(getEmployment, { userId });
  await hr.call(setEmployment, { userId, zoneId, joinedOn, leftOn });

  await manager.call(setLoginActive, { userId, active: true });

  expect(await payslip(JANUARY)).toMatchObject({ net: 900_000 });
});

test('the dates cannot leave out a month that was paid', async ({ company }) => {
  const { hr, userId, pay } = await openStudio(company);
  await pay(JANUARY);

  const attempt = hr.call(setEmployment, { userId, zoneId: null, joinedOn: '2027-02-01', leftOn: null });

  await expect(attempt).rejects.toMatchObject({ code: 'paid_month_left_out' });
});

test('someone whose last day has passed cannot ask for an advance', async ({ company }) => {
  const { hr, userId, setClock, askAdvance } = await openStudio(company);
  await hr.call(setEmployment, { userId, zoneId: null, joinedOn: '2027-01-02', leftOn: '2027-01-31' });
  setClock('2027-02-01');

  await expect(askAdvance(dinars(100_000))).rejects.toMatchObject({ code: 'has_left' });
});

test('an approved advance is not paid out to someone who has left', async ({ company }) => {
  const { manager, accounts, userId, setClock, askAdvance } = await openStudio(company);
  const { id: requestId } = await askAdvance(dinars(100_000));
  await manager.call(setLoginActive, { userId, active: false });
  setClock('2027-02-01');

  await expect(accounts.call(payOutAdvance, { requestId })).rejects.toMatchObject({ code: 'has_left' });
});
