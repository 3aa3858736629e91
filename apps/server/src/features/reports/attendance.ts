import type { DayStatus } from '@studio/domain/attendance/endpoints';
import { totalOf } from '@studio/domain/money/sum';
import type { Report } from '@studio/domain/reports/report';
import { monthSpan } from '@studio/domain/time/spans';
import { sql } from 'kysely';
import { roll } from '../attendance/roll.ts';
import { count, ranked, rowCount, share, trendMonths } from './measures.ts';
import { firstMonthOfTrend, type Scope } from './scope.ts';

/** It holds days and minutes and no money, since HR may see nothing that reveals a salary. */
export async function attendanceReport(scope: Scope): Promise<Report> {
  const { db, month, today } = scope;
  const span = { firstDay: monthSpan(firstMonthOfTrend(month)).firstDay, lastDay: monthSpan(month).lastDay };

  const days = await db
    .selectFrom(roll(span))
    .select(['name', 'status', scope.dayIn('day').month.as('month'), rowCount])
    .select([
      sql<number>`sum(late_minutes)`.as('lateMinutes'),
      sql<number>`coalesce(sum(overtime_minutes), 0)`.as('overtimeMinutes'),
    ])
    .where('day', '<=', today)
    // Someone who has not come yet today still may.
    .where((where) => where('day', '<', today).or('status', '<>', 'missing'))
    .groupBy(['month', 'userId', 'name', 'status'])
    .execute();

  const thisMonths = days.filter((row) => row.month === month);
  const marked = (status: DayStatus): typeof days => thisMonths.filter((row) => row.status === status);

  const onTime = totalOf(marked('present'));
  const lateness = marked('late').map(({ name, lateMinutes }) => ({ name, amount: lateMinutes }));
  const overtime = thisMonths.map(({ overtimeMinutes }) => ({ amount: overtimeMinutes }));

  return {
    trend: {
      title: { en: 'Late arrivals', ar: 'مرات التأخير' },
      unit: 'count',
      months: trendMonths(
        scope,
        days.filter(({ status }) => status === 'late'),
      ),
    },
    figures: [
      share({ en: 'Arrivals on time', ar: 'الحضور في الوقت' }, onTime, onTime + totalOf(marked('late'))),
      {
        label: { en: 'Time lost to lateness', ar: 'مجموع التأخير' },
        unit: 'workMinutes',
        amount: totalOf(lateness),
      },
      {
        label: { en: 'Approved overtime', ar: 'الوقت الإضافي المعتمد' },
        unit: 'workMinutes',
        amount: totalOf(overtime),
      },
      count({ en: 'Confirmed absences', ar: 'الغيابات المثبّتة' }, totalOf(marked('absent'))),
      count({ en: 'Missing days to settle', ar: 'أيام بلا حضور لم يُبتّ فيها' }, totalOf(marked('missing'))),
      count({ en: 'Days of leave', ar: 'أيام الإجازة' }, totalOf(marked('leave'))),
    ],
    breakdowns: [
      {
        title: { en: 'Lateness by person', ar: 'التأخير حسب الموظف' },
        lines: ranked('workMinutes', lateness),
      },
      {
        title: { en: 'Absences by person', ar: 'الغياب حسب الموظف' },
        lines: ranked('count', marked('absent')),
      },
      {
        title: { en: 'Leave by person', ar: 'الإجازات حسب الموظف' },
        lines: ranked('count', marked('leave')),
      },
    ],
  };
}
