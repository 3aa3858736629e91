import type { InputOf } from '@studio/domain/api/endpoint';
import type { Page } from '@studio/domain/api/paging';
import type { Money } from '@studio/domain/money/money';
import { figures } from '@studio/domain/payroll/lines';
import { salaryIn } from '@studio/domain/payroll/rules';
import type * as endpoints from '@studio/domain/payroll/salaryEndpoints';
import type { Month } from '@studio/domain/time/calendar';
import { sql } from 'kysely';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { RequestContext, WriteContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import { matchesSearch } from '../../database/expressions.ts';
import { fetchPage } from '../../database/paging.ts';
import { notFound } from '../../http/refusals.ts';
import { lockEmployee, lockPayroll, requireSomeoneElse } from '../employment/access.ts';
import { employees } from '../employment/employees.ts';
import { announcePay } from './access.ts';
import { refusal } from './refusals.ts';

/** For a row of `employees`. */
const salaryHistory = sql<endpoints.Salaried['salaries']>`(
  select coalesce(json_agg(json_build_object(
    'id', salaries.id,
    'fromMonth', from_month,
    'base', json_build_object('amount', amount, 'currency', currency),
    'commissionBasisPoints', commission_basis_points
  ) order by from_month), '[]')
  from salaries where salaries.user_id = employees.id and deleted_at is null
)`.as('salaries');

export function readSalaries(db: Database, userId: string): Promise<endpoints.Salaried> {
  return db
    .selectFrom(employees)
    .select(['id', 'name', 'role', salaryHistory])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(notFound);
}

export async function baseSalaryOf(db: Database, userId: string, month: Month): Promise<Money | undefined> {
  return salaryIn((await readSalaries(db, userId)).salaries, month)?.base;
}

export function requireSalaryCurrency(money: Money, base: Money | undefined): void {
  if (base && base.currency !== money.currency) throw refusal('wrong_currency');
}

export function listSalaries(
  { db }: RequestContext,
  input: InputOf<typeof endpoints.listSalaries>,
): Promise<Page<endpoints.Salaried>> {
  const staff = db
    .selectFrom(employees)
    .select(['id', 'name', 'role', salaryHistory])
    .where(matchesSearch('searchText', input.search));
  return fetchPage(staff, input, ['searchText', 'id']);
}

/** Whether, with these salaries, each paid month would still have one in the currency that it was paid in. */
export async function keepsPaidCurrencies(
  db: Database,
  { id: userId, salaries }: endpoints.Salaried,
): Promise<boolean> {
  const paid = await db
    .selectFrom('payslips')
    .select(['month', 'figures'])
    .where('userId', '=', userId)
    .where('paidOn', 'is not', null)
    .execute();

  return paid.every((payslip) => {
    const paidIn = figures.parse(payslip.figures).base.currency;
    return salaryIn(salaries, payslip.month)?.base.currency === paidIn;
  });
}

export async function requirePaidCurrenciesKept(db: Database, userId: string): Promise<void> {
  if (!(await keepsPaidCurrencies(db, await readSalaries(db, userId)))) throw refusal('currency_fixed');
}

export async function setSalary(
  context: WriteContext,
  input: InputOf<typeof endpoints.setSalary>,
): Promise<void> {
  const { tx } = context;
  const { userId, fromMonth, base, commissionBasisPoints } = input;
  await lockPayroll(tx);
  await lockEmployee(tx, userId);
  await requireSomeoneElse(context, userId);

  const pay = { ...base, commissionBasisPoints };
  await tx
    .insertInto('salaries')
    .values({ userId, fromMonth, ...pay })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'fromMonth']).where('deletedAt', 'is', null).doUpdateSet(pay),
    )
    .execute();
  await requirePaidCurrenciesKept(tx, userId);

  await recordAudit(context, 'salary_set', userId, input);
  await announcePay(tx, [userId]);
}
