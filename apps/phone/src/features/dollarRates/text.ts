import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  today: { en: 'Dinars for $1 today', ar: 'سعر الدولار الواحد اليوم بالدينار' },
  notSet: { en: 'Not set', ar: 'غير محدد' },
  usedForClients: { en: 'Used for receipts and payments', ar: 'يُعتمد للوصولات والدفعات' },
  salesDepartment: { en: 'Sales department', ar: 'قسم المبيعات' },
  salesHint: {
    en: 'Receipts and card payments use this department’s rate, and cannot be taken without it.',
    ar: 'تعتمد الوصولات والدفعات بالبطاقة سعر هذا القسم، ولا يمكن استلامها من دونه.',
  },
  noDepartments: { en: 'Management adds the departments first.', ar: 'تضيف الإدارة الأقسام أولاً.' },
  newRate: { en: 'Set a new rate', ar: 'تحديد سعر جديد' },
  rate: { en: 'Dinars for $1', ar: 'سعر الدولار الواحد بالدينار' },
  perHundred: { en: '$100 is {{amount}}', ar: 'سعر الورقة (100 دولار) {{amount}}' },
  fromDay: { en: 'From', ar: 'اعتباراً من' },
  from: { en: 'From {{day}}', ar: 'اعتباراً من {{day}}' },
  correctionHint: {
    en: 'To correct a rate, set another from the same day. Receipts and payments keep the rate that they used.',
    ar: 'لتصحيح سعر، أضف سعراً آخر من اليوم نفسه. تحتفظ الوصولات والدفعات بالسعر الذي اعتمدته.',
  },
  isItRight: { en: 'Is this rate right?', ar: 'هل السعر صحيح؟' },
  noRatesHint: {
    en: 'Set a rate so that this department can convert dollars.',
    ar: 'حدّد سعراً ليتمكن هذا القسم من تحويل الدولار.',
  },
});
