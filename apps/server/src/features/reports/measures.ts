import { untranslated, type Bilingual } from '@studio/domain/language/language';
import { roundedRatio, totalsByCurrency } from '@studio/domain/money/arithmetic';
import type { Money } from '@studio/domain/money/money';
import { totalOf } from '@studio/domain/money/sum';
import type { Measure, Trend, Unit } from '@studio/domain/reports/report';
import { monthsFrom } from '@studio/domain/time/spans';
import { sql } from 'kysely';
import { firstMonthOfTrend, type Scope } from './scope.ts';

export const rowCount = sql<number>`count(*)`.as('amount');

/** Every month of the trend, with 0 for one that has no row. */
export function trendMonths({ month: last }: Scope, rows: Trend['months']): Trend['months'] {
  return monthsFrom(firstMonthOfTrend(last), last).map((month) => ({
    month,
    amount: totalOf(rows.filter((row) => row.month === month)),
  }));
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
