import { z } from 'zod';
import { endpoint, type Endpoint } from '../api/endpoint.ts';
import { day, derivedDay, id, month, named } from '../api/fields.ts';
import type { Topic } from '../api/topics.ts';
import type { Bilingual } from '../language/language.ts';
import { money } from '../money/money.ts';
import type { StaffRole } from '../people/roles.ts';
import { spreadsheet } from '../spreadsheets/spreadsheet.ts';
import { SUBSCRIBER_STATUSES } from '../subscribers/status.ts';
import { report } from './report.ts';

const oneMonth = z.object({ month });

export interface ReportEndpoints {
  read: Endpoint<typeof oneMonth, typeof report>;
  export: Endpoint<typeof oneMonth, typeof spreadsheet>;
}

function monthlyReport(name: string, readers: StaffRole[], topics: Topic[]): ReportEndpoints {
  const shared = { method: 'GET', roles: [...readers, 'management'], topics, input: oneMonth } as const;

  return {
    read: { ...shared, path: `/reports/${name}`, summary: `Read a month's ${name} report`, output: report },
    export: {
      ...shared,
      path: `/reports/${name}/export`,
      summary: `Export a month's ${name} report`,
      output: spreadsheet,
    },
  };
}

export const REPORTS = {
  production: monthlyReport('production', ['operations', 'marketing'], ['episodes']),
  subscribers: monthlyReport('subscribers', ['operations', 'marketing'], ['clientMoney', 'clients']),
  sales: monthlyReport('sales', ['marketing'], ['leads', 'campaigns', 'clientMoney']),
  promotion: monthlyReport('promotion', ['marketing'], ['episodes', 'clientMoney']),
  attendance: monthlyReport('attendance', ['hr'], ['attendance', 'requests', 'company']),
  money: monthlyReport('money', ['accounts'], ['clientMoney', 'expenses', 'payroll']),
};
export type ReportName = keyof typeof REPORTS;

const journeyStep = z.enum(['contracted', 'started', 'published', 'promoted', 'completed']);
export const JOURNEY_STEPS = journeyStep.options;

export const JOURNEY_NAMES = {
  contracted: { en: 'Posts contracted', ar: 'المنشورات المتعاقد عليها' },
  started: { en: 'Episodes started', ar: 'حلقات بدأ العمل بها' },
  published: { en: 'Published', ar: 'نُشرت' },
  promoted: { en: 'Promoted', ar: 'رُوّجت' },
  completed: { en: 'Results delivered', ar: 'سُلّمت نتائجها' },
  promotionPaid: { en: 'Paid for promotion', ar: 'المدفوع للترويج' },
  promotionSpent: { en: 'Spent on promotion', ar: 'المصروف على الترويج' },
  renewals: { en: 'Renewals', ar: 'مرات التجديد' },
  lastRenewedOn: { en: 'Last renewed', ar: 'آخر تجديد' },
  endsOn: { en: 'Last day of the subscription', ar: 'آخر يوم في الاشتراك' },
} satisfies Record<string, Bilingual>;

const clientJourney = named.extend({
  steps: z.record(journeyStep, z.int()),
  promotionPaid: z.array(money),
  /** The budgets of the episodes that were promoted. */
  promotionSpent: z.array(money),
  renewals: z.int(),
  lastRenewedOn: day.nullable(),
  endsOn: derivedDay.nullable(),
  status: z.enum(SUBSCRIBER_STATUSES),
});
export type ClientJourney = z.infer<typeof clientJourney>;

export const getClientJourney = endpoint({
  method: 'GET',
  path: '/reports/clients/:clientId',
  summary: 'Follow one client from contracted posts to published episodes, promotion and renewal',
  roles: ['operations', 'management'],
  topics: ['clients', 'clientMoney', 'episodes'],
  input: z.object({ clientId: id }),
  output: clientJourney,
});

export const exportClientJourney = endpoint({
  ...getClientJourney,
  path: '/reports/clients/:clientId/export',
  summary: "Export one client's journey",
  output: spreadsheet,
});
