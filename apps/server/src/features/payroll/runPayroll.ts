import { hasHeavyDeductions } from '@studio/domain/payroll/lines';
import { latestMonthToIssue } from '@studio/domain/payroll/payday';
import { addMonths, dayOf, monthOf, type Day, type Month } from '@studio/domain/time/calendar';
import { monthsFrom } from '@studio/domain/time/spans';
import { sql } from 'kysely';
import { inTransaction, type ChangeContext } from '../../context.ts';
import { EVERY_HOUR, type Job } from '../../jobs/job.ts';
import { lineOf, monthText } from '../../language/phrases.ts';
import { payHandlersOf, tellAsAssistant } from '../employment/assistant.ts';
import { employees } from '../employment/employees.ts';
import { readStaffPolicy } from '../employment/policy.ts';
import { issuePayroll } from './issuePayroll.ts';
import { payslipsOf } from './readPayroll.ts';

async function alertOfHeavyDeductions(context: ChangeContext, month: Month): Promise<void> {
  const { tx, now, timeZone } = context;
  const payslips = await payslipsOf(tx, dayOf(now, timeZone), { month });
  const heavilyDeducted = payslips.filter(({ figures }) => figures && hasHeavyDeductions(figures));

  for (const { id: userId, name } of heavilyDeducted) {
    const firstAlert = await tx
      .insertInto('heavyDeductionAlerts')
      .values({ userId, month })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!firstAlert) continue;

    await tellAsAssistant(context, await payHandlersOf(tx, userId), {
      kind: 'heavy_deductions',
      refId: firstAlert.id,
      title: { en: 'Deductions are unusually high', ar: 'الاستقطاعات مرتفعة على غير المعتاد' },
      body: lineOf(name, monthText(month)),
    });
  }
}

/** Looks at every month that is due, so it catches up after downtime and releases held payslips. */
export const runPayroll: Job = {
  name: 'run-payroll',
  cron: EVERY_HOUR,

  async run(context) {
    const { db, now, timeZone } = context;
    const today = dayOf(now, timeZone);
    const { payday } = await readStaffPolicy(db);
    const { firstDay } = await db
      .selectFrom(employees)
      .select(sql<Day | null>`min(counts_from)`.as('firstDay'))
      .executeTakeFirstOrThrow();

    for (const month of monthsFrom(monthOf(firstDay ?? today), latestMonthToIssue(today, payday))) {
      await inTransaction(context, (changing) => issuePayroll(changing, { month }));
    }
    for (const month of [addMonths(monthOf(today), -1), monthOf(today)]) {
      await inTransaction(context, (changing) => alertOfHeavyDeductions(changing, month));
    }
  },
};
