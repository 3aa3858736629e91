import { getSettings, updateSettings } from '@studio/domain/company/endpoints';
import { addHoliday } from '@studio/domain/holidays/endpoints';
import { getLeaveBalance } from '@studio/domain/requests/endpoints';
import { expect } from 'vitest';
import { dinars, dollars } from '../../../test/builders/clientMoney.ts';
import { FEBRUARY, JANUARY, openStudio, type Studio } from '../../../test/builders/staff.ts';
import { test } from '../../../test/companyTest.ts';
import type { Company } from '../../../test/startCompany.ts';

const SATURDAY_ABSENT = '2027-01-09';

/** The absence cost 36,000 of the 900,000. */
async function paidJanuaryWithAbsence(company: Company) {
  const studio = await openStudio(company);
  studio.setClock('2027-01-10');
  await studio.rule(SATURDAY_ABSENT, 'absent');
  await studio.pay(JANUARY);
  return studio;
}

async function giveSaturdaysOff({ manager }: Studio) {
  const settings = await manager.call(getSettings);
  await manager.call(updateSettings, {
    ...settings,
    name: 'Studio',
    directorId: null,
    stampId: null,
    weekdaysOff: [5, 6],
  });
}

test('new days off bring no correction to a paid month', async ({ company }) => {
  const studio = await paidJanuaryWithAbsence(company);

  await giveSaturdaysOff(studio);

  expect(await studio.payslip(FEBRUARY)).toMatchObject({ net: 900_000 });
});

test('an absence can be excused after its weekday has become a day off', async ({ company }) => {
  const studio = await paidJanuaryWithAbsence(company);
  await giveSaturdaysOff(studio);

  await studio.rule(SATURDAY_ABSENT, 'excused');

  expect(await studio.payslip(FEBRUARY)).toMatchObject({ net: 936_000 });
});

test("new days off change a month's working days from that day on", async ({ company }) => {
  const studio = await openStudio(company);
  studio.setClock('2027-01-23');

  await giveSaturdaysOff(studio);

  expect((await studio.payslip(JANUARY)).figures).toMatchObject({ workingDays: 23 });
});

test('new days off give back no leave that was already taken', async ({ company }) => {
  const studio = await openStudio(company);
  await studio.askLeave('2027-01-05', '2027-01-09');
  studio.setClock('2027-02-01');

  await giveSaturdaysOff(studio);

  expect(await studio.hr.call(getLeaveBalance, { userId: studio.userId, year: 2027 })).toMatchObject({
    taken: 3,
  });
});

test("a holiday that is entered after payment gives back that day's absence", async ({ company }) => {
  const { hr, payslip } = await paidJanuaryWithAbsence(company);

  await hr.call(addHoliday, { name: 'Storm', firstDay: SATURDAY_ABSENT, lastDay: SATURDAY_ABSENT });

  expect(await payslip(FEBRUARY)).toMatchObject({ net: 936_000 });
});

test('a correction to a month in dinars is converted for a salary that is now in dollars', async ({
  company,
}) => {
  const { changeSalary, rule, payslip } = await paidJanuaryWithAbsence(company);
  await changeSalary({ fromMonth: FEBRUARY, base: dollars(800) });

  await rule(SATURDAY_ABSENT, 'excused');

  expect(await payslip(FEBRUARY)).toMatchObject({ net: 824_32 });
});

test("a deduction that is entered after payment shows its reason on that month's card", async ({
  company,
}) => {
  const { adjustPay, pay, payslip } = await openStudio(company);
  await adjustPay(JANUARY, 'bonus', dinars(50_000));
  await pay(JANUARY);

  const { id } = await adjustPay(JANUARY, 'deduction', dinars(10_000));

  expect((await payslip(JANUARY)).addedAfterPayment).toMatchObject([
    { adjustmentId: id, amount: -10_000, reason: 'A deduction for the launch' },
  ]);
});
