import { PURPOSE_NAMES, PURPOSES } from '@studio/domain/contracts/pricing';
import type { Bilingual } from '@studio/domain/language/language';
import { totalOf } from '@studio/domain/money/sum';
import type { Measure, Report } from '@studio/domain/reports/report';
import { sql } from 'kysely';
import { incomeOfTrend } from './income.ts';
import { ranked, trendMonths } from './measures.ts';
import type { Scope } from './scope.ts';

function dinars(label: Bilingual, amount: number): Measure {
  return { label, unit: 'IQD', amount };
}

export async function moneyReport(scope: Scope): Promise<Report> {
  const { db, dayIn } = scope;

  const [credits, expenses, payroll] = await Promise.all([
    incomeOfTrend(scope),
    db
      .selectFrom('expenses')
      .innerJoin('departments', 'departments.id', 'expenses.departmentId')
      .select(['departments.name', sql<number>`sum(dinars)`.as('amount')])
      .where('expenses.deletedAt', 'is', null)
      .where(dayIn('spentOn').isInMonth)
      .groupBy('departments.id')
      .execute(),
    db
      .selectFrom('payslips')
      .select(sql<number>`coalesce(sum(cost_dinars), 0)`.as('amount'))
      .where(dayIn('paidOn').isInMonth)
      .execute(),
  ]);

  const income = credits.map((row) => ({ ...row, amount: row.dinars }));
  const thisMonths = income.filter(({ month }) => month === scope.month);

  return {
    trend: {
      title: { en: 'Income, in dinars', ar: 'الوارد بالدينار' },
      unit: 'IQD',
      months: trendMonths(scope, income),
    },
    figures: [
      dinars({ en: 'Income', ar: 'الوارد' }, totalOf(thisMonths)),
      dinars({ en: 'Expenses', ar: 'المصروفات' }, totalOf(expenses)),
      dinars({ en: 'Payroll paid', ar: 'الرواتب المدفوعة' }, totalOf(payroll)),
      dinars({ en: 'Left over', ar: 'الصافي' }, totalOf(thisMonths) - totalOf(expenses) - totalOf(payroll)),
    ],
    breakdowns: [
      {
        title: { en: 'Income by purpose', ar: 'الوارد حسب الغرض' },
        lines: PURPOSES.map((purpose) =>
          dinars(PURPOSE_NAMES[purpose], totalOf(thisMonths.filter((row) => row.purpose === purpose))),
        ),
      },
      { title: { en: 'Expenses by department', ar: 'المصروفات حسب القسم' }, lines: ranked('IQD', expenses) },
    ],
  };
}
