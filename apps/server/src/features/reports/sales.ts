import type { Report } from '@studio/domain/reports/report';
import { sql } from 'kysely';
import { isRealLead } from '../campaigns/access.ts';
import { count, inEachCurrency, ranked, rowCount, share, trendMonths } from './measures.ts';
import type { Scope } from './scope.ts';

export async function salesReport(scope: Scope): Promise<Report> {
  const { db, instantIn } = scope;
  const arrived = instantIn('leads.createdAt');
  const leads = db.selectFrom('leads').where(isRealLead);
  const contracts = db
    .selectFrom('contracts')
    .where(instantIn('signedAt').isInMonth)
    .where('voidedAt', 'is', null);

  const [leadsByMonth, leadsByCampaign, signed, signedBySeller] = await Promise.all([
    leads
      .select([arrived.month.as('month'), rowCount, sql<number>`count(leads.client_id)`.as('won')])
      .where(arrived.isInTrend)
      .groupBy('month')
      .execute(),
    leads
      .innerJoin('campaigns', 'campaigns.id', 'leads.campaignId')
      .select(['campaigns.name', rowCount])
      .where('campaigns.deletedAt', 'is', null)
      .where(arrived.isInMonth)
      .groupBy('campaigns.id')
      .execute(),
    contracts.select(['amount', 'currency']).execute(),
    contracts
      .innerJoin('clients', 'clients.id', 'contracts.clientId')
      .innerJoin('users', 'users.id', 'clients.salespersonId')
      .select(['users.name', rowCount])
      .groupBy('users.id')
      .execute(),
  ]);

  const { amount: newLeads = 0, won = 0 } = leadsByMonth.find(({ month }) => month === scope.month) ?? {};

  return {
    trend: {
      title: { en: 'New leads', ar: 'العملاء المحتملون الجدد' },
      unit: 'count',
      months: trendMonths(scope, leadsByMonth),
    },
    figures: [
      count({ en: 'Became clients', ar: 'أصبحوا عملاء' }, won),
      share({ en: 'Conversion rate', ar: 'نسبة التحويل' }, won, newLeads),
      count({ en: 'Contracts signed', ar: 'العقود الموقّعة' }, signed.length),
      ...inEachCurrency({ en: 'Value of contracts', ar: 'قيمة العقود' }, signed),
    ],
    breakdowns: [
      {
        title: { en: 'Leads by campaign', ar: 'العملاء المحتملون حسب الحملة' },
        lines: ranked('count', leadsByCampaign),
      },
      {
        title: { en: 'Contracts by salesperson', ar: 'العقود حسب موظف المبيعات' },
        lines: ranked('count', signedBySeller),
      },
    ],
  };
}
