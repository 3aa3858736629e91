import type { Bilingual } from '@studio/domain/language/language';
import { CURRENCIES, type Currency } from '@studio/domain/money/money';
import { totalOf } from '@studio/domain/money/sum';
import type { Report } from '@studio/domain/reports/report';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connect.ts';
import type { DB } from '../../database/tables.ts';
import { incomeOfTrend } from './income.ts';
import { count, inEachCurrency, ranked, rowCount, trendMonths } from './measures.ts';
import type { Scope } from './scope.ts';

const SPEND_TITLES: Record<Currency, Bilingual> = {
  IQD: { en: 'Dinars spent, by client', ar: 'المصروف بالدينار حسب العميل' },
  USD: { en: 'Dollars spent, by client', ar: 'المصروف بالدولار حسب العميل' },
};

type Promotions = SelectQueryBuilder<DB, 'stageEvents' | 'episodes', object>;

/** Each promoted episode once, at its first start, however often it was stopped and restarted. */
export function promotions(db: Database): Promotions {
  const isFirstStart = sql<boolean>`not exists (
    select from stage_events as earlier
    where earlier.episode_id = episodes.id and earlier.kind = 'promotion_started' and earlier.id < stage_events.id
  )`;

  return db
    .selectFrom('stageEvents')
    .innerJoin('episodes', 'episodes.id', 'stageEvents.episodeId')
    .where('episodes.deletedAt', 'is', null)
    .where('stageEvents.kind', '=', 'promotion_started')
    .where(isFirstStart);
}

export function spendByClient(
  chosen: Promotions,
): Promise<{ name: string; currency: Currency; amount: number }[]> {
  return chosen
    .innerJoin('clients', 'clients.id', 'episodes.clientId')
    .select(['clients.name', 'promoCurrency as currency', sql<number>`sum(promo_amount)`.as('amount')])
    .where('promoCurrency', 'is not', null)
    .groupBy(['clients.id', 'promoCurrency'])
    .$narrowType<{ currency: NotNull }>()
    .execute();
}

export async function promotionReport(scope: Scope): Promise<Report> {
  const thisMonths = promotions(scope.db).where(scope.instantIn('stageEvents.at').isInMonth);
  const [income, started, spent] = await Promise.all([
    incomeOfTrend(scope),
    thisMonths.select(rowCount).execute(),
    spendByClient(thisMonths),
  ]);
  const received = income.filter(({ purpose }) => purpose === 'promotion');

  return {
    trend: {
      title: { en: 'Promotion money, in dinars', ar: 'مبالغ الترويج بالدينار' },
      unit: 'IQD',
      months: trendMonths(
        scope,
        received.map(({ month, dinars }) => ({ month, amount: dinars })),
      ),
    },
    figures: [
      count({ en: 'Episodes promoted', ar: 'حلقات رُوّجت' }, totalOf(started)),
      ...inEachCurrency(
        { en: 'Received', ar: 'المستلم' },
        received.filter(({ month }) => month === scope.month),
      ),
      ...inEachCurrency({ en: 'Spent', ar: 'المصروف' }, spent),
    ],
    breakdowns: CURRENCIES.map((currency) => ({
      title: SPEND_TITLES[currency],
      lines: ranked(
        currency,
        spent.filter((row) => row.currency === currency),
      ),
    })),
  };
}
