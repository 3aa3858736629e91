import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { InputOf, OutputOf } from '@studio/domain/api/endpoint';
import type { Page } from '@studio/domain/api/paging';
import { sum } from '@studio/domain/money/sum';
import type * as endpoints from '@studio/domain/payroll/endpoints';
import { nextPayday, paydayOf } from '@studio/domain/payroll/payday';
import type { Payslip, PayslipStatus } from '@studio/domain/payroll/payslip';
import { linesAddedAfterPayment, workOutPay } from '@studio/domain/payroll/workOutPay';
import { dayOf, type Day, type Month } from '@studio/domain/time/calendar';
import { monthSpan } from '@studio/domain/time/spans';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { RequestContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import { matchesSearch, NO_ROW } from '../../database/expressions.ts';
import { fetchPage } from '../../database/paging.ts';
import { employees } from '../employment/employees.ts';
import { readStaffPolicy } from '../employment/policy.ts';
import { awaitsPayingOut } from '../requests/advances.ts';
import { loadFacts, type Payee } from './loadFacts.ts';

/** Whoever was employed in the month, and any leaver who was issued a correction in it. */
function onPayrollOf(month: Month, today: Day): RawBuilder<SqlBool> {
  const { firstDay, lastDay } = monthSpan(month);
  if (firstDay > today) return NO_ROW;

  return sql`(
    (counts_from <= ${lastDay} and coalesce(left_on, 'infinity') >= ${firstDay})
    or id in (select user_id from payslips where month = ${month} and issued_on is not null)
  )`;
}

function statusOf(payee: Payee, month: Month): PayslipStatus {
  const issued = payee.issued.find((payslip) => payslip.month === month);
  if (!issued) return 'estimate';
  return issued.figures ? 'paid' : 'issued';
}

function payslipOf(payee: Payee, month: Month): Payslip {
  const payslip = { id: payee.id, name: payee.name, addedAfterPayment: linesAddedAfterPayment(payee, month) };
  const pay = workOutPay(payee, month);

  if (typeof pay === 'string') return { ...payslip, status: 'held', figures: null, holdReason: pay };
  return { ...payslip, status: statusOf(payee, month), figures: pay, holdReason: null };
}

/** Working out a payslip goes over all of its person's paid months, so other requests get a turn in between. */
async function payslipsInTurn(payees: Payee[], month: Month): Promise<Payslip[]> {
  const payslips: Payslip[] = [];

  for (const payee of payees) {
    await letOthersRun();
    payslips.push(payslipOf(payee, month));
  }
  return payslips;
}

/** Everybody's by name, or one person's. */
export async function payslipsOf(
  db: Database,
  today: Day,
  { month, userId }: { month: Month; userId?: string },
): Promise<Payslip[]> {
  let people = db.selectFrom(employees).selectAll().where(onPayrollOf(month, today)).orderBy('searchText');
  if (userId) people = people.where('id', '=', userId);

  const payees = await loadFacts(db, today, await people.execute());
  return payslipsInTurn(payees, month);
}

export function dinarsOf(payslips: Payslip[]): number {
  return sum(payslips.map(({ figures }) => figures?.netDinars ?? 0));
}

export async function listPayslips(
  { db, now, timeZone }: RequestContext,
  input: InputOf<typeof endpoints.listPayslips>,
): Promise<Page<Payslip>> {
  const today = dayOf(now, timeZone);
  const people = db
    .selectFrom(employees)
    .selectAll()
    .where(onPayrollOf(input.month, today))
    .where(matchesSearch('searchText', input.search));

  const { items, nextCursor } = await fetchPage(people, input, ['searchText', 'id']);
  const payees = await loadFacts(db, today, items);
  return { items: await payslipsInTurn(payees, input.month), nextCursor };
}

export async function getPayroll(
  { db, now, timeZone }: RequestContext,
  { month }: { month: Month },
): Promise<OutputOf<typeof endpoints.getPayroll>> {
  const payslips = await payslipsOf(db, dayOf(now, timeZone), { month });
  const {
    estimate = [],
    held = [],
    issued = [],
    paid = [],
  } = Object.groupBy(payslips, ({ status }) => status);

  return {
    payday: paydayOf(month, (await readStaffPolicy(db)).payday),
    totalDinars: dinarsOf(payslips),
    dueDinars: dinarsOf(issued),
    counts: { estimate: estimate.length, held: held.length, issued: issued.length, paid: paid.length },
  };
}

export async function getPayrollTasks({
  db,
  now,
  timeZone,
}: RequestContext): Promise<OutputOf<typeof endpoints.getPayrollTasks>> {
  const waiting = await db
    .selectFrom('payslips')
    .select([
      sql<Month | null>`min(month)`.as('oldestUnpaidMonth'),
      sql<number>`count(*)`.as('unpaidPayslips'),
      sql<number>`(select count(*) from requests where ${awaitsPayingOut})`.as('advancesToPayOut'),
      sql<number>`(select count(*) from disputes where outcome is null)`.as('openDisputes'),
    ])
    .where('issuedOn', 'is not', null)
    .where('paidOn', 'is', null)
    .executeTakeFirstOrThrow();

  return { ...waiting, nextPayday: nextPayday(dayOf(now, timeZone), (await readStaffPolicy(db)).payday) };
}
