import { randomUUID } from 'node:crypto';
import type { Money } from '@studio/domain/money/money';
import { latestMonthToIssue, paydayOf } from '@studio/domain/payroll/payday';
import type { StaffRole } from '@studio/domain/people/roles';
import { addDays, addMonths, monthOf, type Month } from '@studio/domain/time/calendar';
import { monthsFrom } from '@studio/domain/time/spans';
import { instantAt } from '@studio/domain/time/timeOfDay';
import { addAdjustment } from '@studio/server/features/payroll/addAdjustment';
import { issuePayroll } from '@studio/server/features/payroll/issuePayroll';
import { markPaid } from '@studio/server/features/payroll/markPaid';
import { raiseDispute } from '@studio/server/features/payroll/raiseDispute';
import { dinarsOf, payslipsOf } from '@studio/server/features/payroll/readPayroll';
import { setSalary } from '@studio/server/features/payroll/salaries';
import { payOutAdvance } from '@studio/server/features/requests/changeRequest';
import { requestAdvance } from '@studio/server/features/requests/requestAdvance';
import type { Demo } from './demo.ts';
import { dinars, dollars } from './money.ts';

const PAYDAY = 3;

const SALARIES: Record<StaffRole, Money> = {
  management: dollars(2000),
  operations: dinars(1_500_000),
  preparer: dinars(850_000),
  photographer: dollars(800),
  editor: dinars(1_200_000),
  designer: dinars(900_000),
  publisher: dinars(900_000),
  sales: dinars(700_000),
  marketing: dinars(1_000_000),
  accounts: dinars(1_250_000),
  hr: dinars(1_100_000),
  pr: dinars(950_000),
  guard: dinars(600_000),
};

async function runPayrollOf(demo: Demo, month: Month): Promise<void> {
  const { accounts } = demo.people;
  const { tx, timeZone } = demo;
  const payday = paydayOf(month, PAYDAY);
  await issuePayroll(demo.as(accounts, instantAt(addDays(payday, -1), '00:00', timeZone)), { month });

  const paidAt = instantAt(payday, '11:00', timeZone);
  if (paidAt > demo.now) return;
  await markPaid(demo.as(accounts, paidAt), {
    month,
    dinars: dinarsOf(await payslipsOf(tx, payday, { month })),
  });
}

export async function seedPay(demo: Demo): Promise<void> {
  const { management, accounts, editor, guard, publisher, marketing } = demo.people;
  const { today } = demo;
  const month = monthOf(today);
  const fromMonth = addMonths(month, -2);

  for (const { id: userId, role } of [...Object.values(demo.people), ...Object.values(demo.colleagues)]) {
    if (role === 'client') continue;
    const commissionBasisPoints = role === 'sales' ? 300 : 0;
    await setSalary(demo.as(management, demo.at(-100, 10)), {
      userId,
      fromMonth,
      base: SALARIES[role],
      commissionBasisPoints,
    });
  }
  for (const due of monthsFrom(fromMonth, latestMonthToIssue(today, PAYDAY))) await runPayrollOf(demo, due);

  const advance = await requestAdvance(demo.as(editor), {
    id: randomUUID(),
    advance: dinars(240_000),
    note: 'School fees.',
  });
  await payOutAdvance(demo.as(accounts), { requestId: advance.id });
  await requestAdvance(demo.as(publisher), { id: randomUUID(), advance: dinars(150_000), note: '' });
  await requestAdvance(demo.as(guard), {
    id: randomUUID(),
    advance: dinars(400_000),
    note: 'تصليح سقف البيت قبل الأمطار.',
  });

  await addAdjustment(demo.as(accounts), {
    id: randomUUID(),
    userId: editor.id,
    month,
    kind: 'bonus',
    sum: dinars(50_000),
    reason: 'Delivered the Mansour Motors launch a day early.',
  });
  await addAdjustment(demo.as(accounts), {
    id: randomUUID(),
    userId: marketing.id,
    month,
    kind: 'deduction',
    sum: dinars(35_000),
    reason: 'A lost memory card.',
  });
  await raiseDispute(demo.as(marketing), {
    id: randomUUID(),
    month,
    day: null,
    text: 'The memory card turned up, and I returned it to Ali.',
  });
}
