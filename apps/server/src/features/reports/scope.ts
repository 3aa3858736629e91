import { addMonths, dayOf, monthPeriod, type Day, type Month } from '@studio/domain/time/calendar';
import { monthSpan } from '@studio/domain/time/spans';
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
    dayIn: (column) => dated(column, sql.ref(column), (each) => monthSpan(each).firstDay),
  };
}
