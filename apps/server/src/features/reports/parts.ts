import { untranslated, type Bilingual } from '@studio/domain/language/language';
import { roundedRatio, totalsByCurrency } from '@studio/domain/money/arithmetic';
import type { Money } from '@studio/domain/money/money';
import { sum } from '@studio/domain/money/sum';
import type { Measure, Trend, Unit } from '@studio/domain/reports/report';
import { addMonths, dayOf, monthPeriod, type Day, type Month } from '@studio/domain/time/calendar';
import { sql, type RawBuilder } from 'kysely';
import type { RequestContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';

const TREND_MONTHS = 6;

/** SQL about one column of instants or of days, in the company's months. */
interface Dated {
  month: RawBuilder<Month>;
  isInMonth: RawBuilder<boolean>;
  isInTrend: RawBuilder<boolean>;
}

/** What every report is worked out from. */
export interface Scope {
  db: Database;
  month: Month;
  today: Day;
  instantIn(column: string): Dated;
  dayIn(column: string): Dated;
}

export function firstMonthOfTrend(month: Month): Month {
  return addMonths(month, 1 - TREND_MONTHS);
}

export function scopeOf({ db, now, timeZone }: RequestContext, month: Month): Scope {
  function dated(column: string, local: RawBuilder<unknown>, startOf: (month: Month) => string): Dated {
    const isFrom = (first: Month): RawBuilder<boolean> =>
      sql`(${sql.ref(column)} >= ${startOf(first)} and ${sql.ref(column)} < ${startOf(addMonths(month, 1))})`;

    return {
      month: sql`to_char(${local}, 'YYYY-MM')`,
      isInMonth: isFrom(month),
      isInTrend: isFrom(firstMonthOfTrend(month)),
    };
  }

  return {
    db,
    month,
    today: dayOf(now, timeZone),
    instantIn: (column) =>
      dated(
        column,
        sql`${sql.ref(column)} at time zone ${timeZone}`,
        (each) => monthPeriod(each, timeZone).from,
      ),
    dayIn: (column) => dated(column, sql.ref(column), (each) => `${each}-01`),
  };
}

export const rowCount = sql<number>`count(*)`.as('amount');

export function totalOf(rows: { amount: number }[]): number {
  return sum(rows.map((row) => row.amount));
}

/** Every month of the trend, with 0 for one that has no row. */
export function trendMonths({ month: last }: Scope, rows: Trend['months']): Trend['months'] {
  return Array.from({ length: TREND_MONTHS }, (_month, index) => {
    const month = addMonths(firstMonthOfTrend(last), index);
    return { month, amount: totalOf(rows.filter((row) => row.month === month)) };
  });
}

export function count(label: Bilingual, amount: number): Measure {
  return { label, unit: 'count', amount };
}

export function share(label: Bilingual, part: number, whole: number): Measure {
  return { label, unit: 'percent', amount: whole > 0 ? roundedRatio([part, 100], [whole]) : null };
}

/** One measure for each currency that has any, and a zero when neither has. */
export function inEachCurrency(label: Bilingual, amounts: Money[]): Measure[] {
  const totals = totalsByCurrency(amounts).map(({ amount, currency }) => ({ label, unit: currency, amount }));
  return totals.length > 0 ? totals : [{ label, unit: 'IQD', amount: 0 }];
}

/** People, clients or departments, largest first and without those at 0. */
export function ranked(unit: Unit, rows: { name: string; amount: number }[]): Measure[] {
  return rows
    .filter(({ amount }) => amount > 0)
    .sort((first, second) => second.amount - first.amount || first.name.localeCompare(second.name))
    .map(({ name, amount }) => ({ label: untranslated(name), unit, amount }));
}
