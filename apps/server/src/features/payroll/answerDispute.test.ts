import { randomUUID } from 'node:crypto';
import { answerDispute, raiseDispute } from '@studio/domain/payroll/endpoints';
import { expect } from 'vitest';
import { dinars } from '../../../test/builders/clientMoney.ts';
import { DAY_ABSENT, eventfulJanuary } from '../../../test/builders/eventfulJanuary.ts';
import { FEBRUARY, JANUARY, MARCH, openStudio, type Studio } from '../../../test/builders/staff.ts';
import { test } from '../../../test/companyTest.ts';

async function disputeAbsence({ worker, accounts }: Studio, outcome: 'upheld' | 'rejected') {
  const { id: disputeId } = await worker.call(raiseDispute, {
    id: randomUUID(),
    month: JANUARY,
    day: DAY_ABSENT,
    text: 'I was on a shoot',
  });
  await accounts.call(answerDispute, { disputeId, outcome, answer: 'We asked operations' });
}

test.for([
  ['upheld', 1_041_300],
  ['rejected', 993_300],
] as const)(
  'a disputed absence that is %s before payment leaves a net of %d',
  async ([outcome, net], { company }) => {
    const studio = await eventfulJanuary(company);
    await studio.issue(JANUARY);

    await disputeAbsence(studio, outcome);

    expect(await studio.payslip(JANUARY)).toMatchObject({ status: 'issued', net });
  },
);

test('a dispute upheld after payment is made good once, on the next payslip', async ({ company }) => {
  const studio = await eventfulJanuary(company);
  await studio.pay(JANUARY);

  await disputeAbsence(studio, 'upheld');

  await studio.pay(FEBRUARY);
  const payslips = await Promise.all([JANUARY, FEBRUARY, MARCH].map((month) => studio.payslip(month)));
  expect(payslips.map(({ net }) => net)).toEqual([993_300, 1_248_000, 1_200_000]);
});

test('an upheld dispute may award an amount', async ({ company }) => {
  const { worker, accounts, payslip } = await openStudio(company);
  const { id: disputeId } = await worker.call(raiseDispute, {
    id: randomUUID(),
    month: JANUARY,
    text: 'My bonus is missing',
  });

  await accounts.call(answerDispute, {
    disputeId,
    outcome: 'upheld',
    answer: 'So it is',
    award: dinars(25_000),
  });

  expect(await payslip(JANUARY)).toMatchObject({ net: 925_000 });
});

test('an accountant cannot answer their own dispute', async ({ company }) => {
  const { accounts } = await openStudio(company);
  const { id: disputeId } = await accounts.call(raiseDispute, {
    id: randomUUID(),
    month: JANUARY,
    text: 'Too low',
  });

  const attempt = accounts.call(answerDispute, { disputeId, outcome: 'upheld', answer: 'I agree' });

  await expect(attempt).rejects.toMatchObject({ code: 'own_record' });
});
