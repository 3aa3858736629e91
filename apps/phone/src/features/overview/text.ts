import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  income: { en: 'Collected this month', ar: 'المقبوض هذا الشهر' },
  promotion: { en: 'Promotion money, apart: {{amount}}', ar: 'مبالغ الترويج على حدة: {{amount}}' },
  expenses: { en: 'Total expenses this month', ar: 'إجمالي مصروفات هذا الشهر' },
  payroll: { en: 'Payroll paid, apart: {{amount}}', ar: 'الرواتب المدفوعة على حدة: {{amount}}' },
  typicalReply: { en: 'Typical reply from sales, last 7 days', ar: 'مدة رد المبيعات المعتادة، آخر 7 أيام' },
  waiting: { en: 'Waiting now: {{total}}', ar: 'بانتظار الرد الآن: {{total}}' },
  guests: { en: "Today's guests", ar: 'ضيوف اليوم' },
  toServe: { en: 'Still to serve: {{total}}', ar: 'بانتظار الضيافة: {{total}}' },
});
