import type { Bilingual } from '@studio/domain/language/language';
import { totalOf } from '@studio/domain/money/sum';
import type { Report } from '@studio/domain/reports/report';
import {
  SUBSCRIBER_STATUSES,
  subscriberStatus,
  type SubscriberStatus,
} from '@studio/domain/subscribers/status';
import { subscriptionEnd } from '../subscribers/subscription.ts';
import { incomeOfTrend } from './income.ts';
import { count, rowCount, share, trendMonths } from './measures.ts';
import type { Scope } from './scope.ts';

const STATUS_NAMES: Record<SubscriberStatus, Bilingual> = {
  active: { en: 'Active', ar: 'اشتراك فعّال' },
  expiring: { en: 'Expiring', ar: 'ينتهي قريباً' },
  expired: { en: 'Expired', ar: 'اشتراك منتهٍ' },
  no_contract: { en: 'No contract', ar: 'بلا عقد' },
};

export async function subscribersReport(scope: Scope): Promise<Report> {
  const { db, month, today } = scope;
  const signed = scope.instantIn('signedAt');

  const [income, contracts, endings] = await Promise.all([
    incomeOfTrend(scope),
    db
      .selectFrom('contracts')
      .select([signed.month.as('month'), rowCount])
      .where(signed.isInTrend)
      .where('voidedAt', 'is', null)
      .groupBy('month')
      .execute(),
    db
      .selectFrom('clients')
      .select([subscriptionEnd.as('endsOn'), rowCount])
      .where('deletedAt', 'is', null)
      .groupBy('endsOn')
      .execute(),
  ]);

  const renewals = income
    .filter(({ purpose }) => purpose === 'renewal')
    .map((row) => ({ month: row.month, amount: row.creditCount }));
  const clients = endings.map((row) => ({ ...row, status: subscriberStatus(row.endsOn, today) }));

  const renewed = totalOf(renewals.filter((row) => row.month === month));
  const lapsed = totalOf(
    clients.filter(({ status, endsOn }) => status === 'expired' && endsOn?.startsWith(month)),
  );

  return {
    trend: {
      title: { en: 'New contracts and renewals', ar: 'العقود الجديدة والتجديدات' },
      unit: 'count',
      months: trendMonths(scope, [...contracts, ...renewals]),
    },
    figures: [
      count(
        { en: 'New contracts', ar: 'عقود جديدة' },
        totalOf(contracts.filter((row) => row.month === month)),
      ),
      count({ en: 'Renewals', ar: 'تجديدات' }, renewed),
      count({ en: 'Ended and not renewed', ar: 'انتهت ولم تُجدّد' }, lapsed),
      share({ en: 'Renewal rate', ar: 'نسبة التجديد' }, renewed, renewed + lapsed),
    ],
    breakdowns: [
      {
        title: { en: 'Subscribers today', ar: 'المشتركون اليوم' },
        lines: SUBSCRIBER_STATUSES.map((status) =>
          count(STATUS_NAMES[status], totalOf(clients.filter((row) => row.status === status))),
        ),
      },
    ],
  };
}
