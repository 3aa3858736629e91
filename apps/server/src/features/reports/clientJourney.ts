import { untranslated } from '@studio/domain/language/language';
import { totalsByCurrency } from '@studio/domain/money/arithmetic';
import { sum, totalOf } from '@studio/domain/money/sum';
import { JOURNEY_NAMES, JOURNEY_STEPS, type ClientJourney } from '@studio/domain/reports/endpoints';
import type { Spreadsheet } from '@studio/domain/spreadsheets/spreadsheet';
import { dayOf } from '@studio/domain/time/calendar';
import { sql } from 'kysely';
import type { RequestContext } from '../../context.ts';
import { getSubscription } from '../subscribers/readSubscribers.ts';
import { exportSections } from './exportReport.ts';
import { count, inEachCurrency, rowCount } from './measures.ts';
import { promotions, spendByClient } from './promotion.ts';

export async function getClientJourney(
  context: RequestContext,
  { clientId }: { clientId: string },
): Promise<ClientJourney> {
  const { db } = context;
  const { contracts, ...subscriber } = await getSubscription(context, { clientId });
  const theirPromotions = promotions(db).where('episodes.clientId', '=', clientId);

  const [episodes, postedBefore, credits, promoted, spent] = await Promise.all([
    db
      .selectFrom('episodes')
      .select([
        sql<number>`count(*)`.as('started'),
        sql<number>`count(*) filter (where stage > 'publishing')`.as('published'),
        sql<number>`count(completed_at)`.as('completed'),
      ])
      .where('clientId', '=', clientId)
      .where('deletedAt', 'is', null)
      .executeTakeFirstOrThrow(),
    db
      .selectFrom('contracts')
      .select('postsBefore as amount')
      .where('clientId', '=', clientId)
      .where('voidedAt', 'is', null)
      .execute(),
    db
      .selectFrom('credits')
      .select(['purpose', 'amount', 'currency', 'paidOn'])
      .where('clientId', '=', clientId)
      .where('deletedAt', 'is', null)
      .orderBy('paidOn')
      .execute(),
    theirPromotions.select(rowCount).execute(),
    spendByClient(theirPromotions),
  ]);
  const renewals = credits.filter(({ purpose }) => purpose === 'renewal');

  return {
    ...subscriber,
    steps: {
      contracted: sum(
        contracts.filter(({ voidedAt }) => !voidedAt).map(({ postsRequired }) => postsRequired),
      ),
      started: episodes.started + totalOf(postedBefore),
      published: episodes.published + totalOf(postedBefore),
      promoted: totalOf(promoted),
      completed: episodes.completed,
    },
    promotionPaid: totalsByCurrency(credits.filter(({ purpose }) => purpose === 'promotion')),
    promotionSpent: totalsByCurrency(spent),
    renewals: renewals.length,
    lastRenewedOn: renewals.at(-1)?.paidOn ?? null,
  };
}

export async function exportClientJourney(
  context: RequestContext,
  input: { clientId: string },
): Promise<Spreadsheet> {
  const { name, steps, promotionPaid, promotionSpent, renewals } = await getClientJourney(context, input);
  const lines = [
    ...JOURNEY_STEPS.map((step) => count(JOURNEY_NAMES[step], steps[step])),
    ...inEachCurrency(JOURNEY_NAMES.promotionPaid, promotionPaid),
    ...inEachCurrency(JOURNEY_NAMES.promotionSpent, promotionSpent),
    count(JOURNEY_NAMES.renewals, renewals),
  ];

  const fileName = `client-journey-${dayOf(context.now, context.timeZone)}`;
  return exportSections(fileName, context.language, [{ title: untranslated(name), lines }]);
}
