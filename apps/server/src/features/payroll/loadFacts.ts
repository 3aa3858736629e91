import { terms, type PayFacts, type Terms } from '@studio/domain/payroll/facts';
import { figures } from '@studio/domain/payroll/lines';
import { GRANTED } from '@studio/domain/requests/request';
import type { Day } from '@studio/domain/time/calendar';
import { daysIn, yearSpan } from '@studio/domain/time/spans';
import { isWorkingDay, type WorkCalendar } from '@studio/domain/time/workingDays';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../../database/connect.ts';
import { readWorkCalendar } from '../company/workCalendar.ts';
import { rateOfDepartment } from '../dollarRates/rateOn.ts';
import type { Employee } from '../employment/employees.ts';
import { readStaffPolicy } from '../employment/policy.ts';

export type Payee = Employee & PayFacts;

/** Today's settings, with each department's rate on that day. */
export async function termsOn(db: Database, day: Day): Promise<(departmentId: string | null) => Terms> {
  const { overtimePercent, leaveDays } = await readStaffPolicy(db);
  const departments = await db
    .selectFrom('departments')
    .select(['id', rateOfDepartment('departments.id', day).as('rate')])
    .execute();

  return (departmentId) => {
    const rate = departments.find(({ id }) => id === departmentId)?.rate ?? null;
    return { rate, overtimePercent, leaveDays };
  };
}

/** Everybody shares the same few years, so each is counted once. */
function workingDaysBy(calendar: WorkCalendar): PayFacts['workingDaysOfYear'] {
  const counted = new Map<number, Day[]>();

  return (year) => {
    const days = counted.get(year) ?? daysIn(yearSpan(year)).filter((day) => isWorkingDay(day, calendar));
    counted.set(year, days);
    return days;
  };
}

async function byPerson<Row extends { userId: string | null }>(query: {
  execute(): Promise<Row[]>;
}): Promise<(userId: string) => Row[]> {
  const rows = Map.groupBy(await query.execute(), (row) => row.userId);
  return (userId) => rows.get(userId) ?? [];
}

/** Takes the same number of queries for one person as for all. */
export async function loadFacts(db: Database, today: Day, people: Employee[]): Promise<Payee[]> {
  if (people.length === 0) return [];

  const anyOfThem = sql<string>`any(${people.map(({ id }) => id)})`;
  const granted = db.selectFrom('requests').where('userId', '=', anyOfThem).where('verdict', 'in', GRANTED);
  const workingDaysOfYear = workingDaysBy(await readWorkCalendar(db));
  const termsOf = await termsOn(db, today);

  const salariesOf = await byPerson(
    db
      .selectFrom('salaries')
      .selectAll()
      .where('userId', '=', anyOfThem)
      .where('deletedAt', 'is', null)
      .orderBy('fromMonth'),
  );
  const attendanceOf = await byPerson(
    db
      .selectFrom('attendance')
      .select(['userId', 'day', 'lateMinutes', 'ruling'])
      .select(sql<number>`coalesce(overtime_minutes, 0)`.as('overtimeMinutes'))
      .select(sql<number>`extract(epoch from shift_ends_at - shift_starts_at) / 60`.as('shiftMinutes'))
      .where('userId', '=', anyOfThem)
      .where(sql<boolean>`(late_minutes > 0 or overtime_minutes > 0 or ruling = 'absent')`)
      .orderBy('day'),
  );
  const leaveOf = await byPerson(
    granted.select(['userId', 'firstDay', 'lastDay']).where('kind', '=', 'leave'),
  );
  const leaveAdjustmentsOf = await byPerson(
    db.selectFrom('leaveAdjustments').select(['userId', 'year', 'days']).where('userId', '=', anyOfThem),
  );
  const advancesOf = await byPerson(
    granted
      .select(['userId', 'id', 'amount', 'currency', 'paidOutOn'])
      .where('paidOutOn', 'is not', null)
      .orderBy('position')
      .$narrowType<{ amount: NotNull; currency: NotNull; paidOutOn: NotNull }>(),
  );
  const adjustmentsOf = await byPerson(
    db
      .selectFrom('payAdjustments')
      .innerJoin('users', 'users.id', 'authorId')
      .select([
        'userId',
        'payAdjustments.id',
        'month',
        'kind',
        'amount',
        'currency',
        'reason',
        'users.name as authorName',
      ])
      .where('userId', '=', anyOfThem)
      .where('payAdjustments.deletedAt', 'is', null)
      .orderBy('position'),
  );
  const collectionsOf = await byPerson(
    db
      .selectFrom('credits')
      .select(['salespersonId as userId', 'paidOn', 'amount', 'currency', 'rate'])
      .where('salespersonId', '=', anyOfThem)
      .where('purpose', 'in', ['remaining', 'renewal'])
      .where('deletedAt', 'is', null)
      .orderBy('paidOn'),
  );
  const issuedOf = await byPerson(
    db
      .selectFrom('payslips')
      .select(['userId', 'month', 'terms', 'figures'])
      .where('userId', '=', anyOfThem)
      .where('issuedOn', 'is not', null)
      .orderBy('month'),
  );

  return people.map((person) => ({
    ...person,
    salaries: salariesOf(person.id).map(({ fromMonth, amount, currency, commissionBasisPoints }) => ({
      fromMonth,
      base: { amount, currency },
      commissionBasisPoints,
    })),
    attendance: attendanceOf(person.id),
    leaveTaken: leaveOf(person.id),
    leaveAdjustments: leaveAdjustmentsOf(person.id),
    advances: advancesOf(person.id),
    adjustments: adjustmentsOf(person.id),
    collections: collectionsOf(person.id),
    issued: issuedOf(person.id).map((payslip) => ({
      month: payslip.month,
      terms: terms.parse(payslip.terms),
      figures: payslip.figures ? figures.parse(payslip.figures) : null,
    })),
    todaysTerms: termsOf(person.departmentId),
    workingDaysOfYear,
  }));
}
