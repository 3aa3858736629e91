import type { Month } from '@studio/domain/time/calendar';
import { sql, type Selectable } from 'kysely';
import type { DB } from '../../database/tables.ts';
import type { Scope } from './scope.ts';

// A dollar amount counts cents, and a rate hundredths of a dinar.
const inDinars = sql`case currency when 'USD' then round(amount::numeric * rate / 100 / 100) else amount end`;

interface Income extends Pick<Selectable<DB['credits']>, 'purpose' | 'currency' | 'amount'> {
  month: Month;
  /** Each receipt and payment at the rate that it stored. */
  dinars: number;
  creditCount: number;
}

/** The money that came in during the months of the trend. */
export function incomeOfTrend({ db, dayIn }: Scope): Promise<Income[]> {
  const paid = dayIn('paidOn');

  return db
    .selectFrom('credits')
    .select(['purpose', 'currency', paid.month.as('month')])
    .select([
      sql<number>`sum(amount)`.as('amount'),
      sql<number>`sum(${inDinars})`.as('dinars'),
      sql<number>`count(*)`.as('creditCount'),
    ])
    .where(paid.isInTrend)
    .where('deletedAt', 'is', null)
    .groupBy(['month', 'purpose', 'currency'])
    .execute();
}
