import { defineText } from '../../language/defineText.ts';

export const useLineText = defineText({
  base: { en: 'Base salary', ar: 'الراتب الأساسي' },
  commission: { en: 'Commission', ar: 'العمولة' },
  bonus: { en: 'Bonus', ar: 'مكافأة' },
  overtime: { en: 'Overtime', ar: 'الوقت الإضافي' },
  deduction: { en: 'Deduction', ar: 'استقطاع' },
  absence: { en: 'Absence', ar: 'الغياب' },
  unpaid_leave: { en: 'Unpaid leave', ar: 'إجازة بلا راتب' },
  lateness: { en: 'Lateness', ar: 'التأخير' },
  correction: { en: 'Correction', ar: 'تسوية' },
  shortfall: { en: 'Carried forward', ar: 'مبلغ مرحّل' },
  advance: { en: 'Advance', ar: 'سلفة' },

  wholeMonth: {
    en: 'The whole month: {{workingDays}} working days.',
    ar: 'الشهر كاملاً: {{workingDays}} يوم عمل.',
  },
  shareOfMonth: {
    en: '{{base}} × {{days}} ÷ {{workingDays}} working days',
    ar: '{{base}} × {{days}} ÷ {{workingDays}} يوم عمل',
  },
  commissionOn: {
    en: '{{percent}}% of the {{collected}} that clients paid this month.',
    ar: '{{percent}}% من {{collected}} دفعها العملاء هذا الشهر.',
  },
  enteredBy: { en: 'Entered by {{name}}', ar: 'بواسطة {{name}}' },
  minutes: { en: '{{minutes}} min', ar: '{{minutes}} دقيقة' },
  charged: { en: '{{minutes}} min charged', ar: 'الدقائق المحتسبة: {{minutes}}' },
  warning: { en: 'Warning {{nth}} of {{most}}', ar: 'تنبيه {{nth}} من {{most}}' },
  minuteRate: {
    en: 'A minute is {{base}} ÷ {{workingDays}} working days ÷ {{shiftMinutes}} shift minutes.',
    ar: 'أجر الدقيقة هو {{base}} ÷ {{workingDays}} يوم عمل ÷ {{shiftMinutes}} دقيقة دوام.',
  },
  overtimeFactor: { en: 'Overtime pays {{factor}} times that.', ar: 'يُضرب في {{factor}} للوقت الإضافي.' },
  changedSince: {
    en: 'The payslip for {{month}} had been paid when this changed, so the difference is here.',
    ar: 'تغيّر هذا البند بعد صرف قسيمة {{month}}، فظهر الفرق هنا.',
  },
  carriedFrom: {
    en: 'The pay for {{month}} did not cover its deductions.',
    ar: 'لم يكفِ راتب {{month}} لتغطية استقطاعاته.',
  },
  carriedOn: {
    en: 'The deductions are more than the pay. The rest goes on the next payslip.',
    ar: 'الاستقطاعات أكبر من الراتب، ويُرحَّل الباقي إلى القسيمة التالية.',
  },
  paidOutOn: { en: 'Paid out on {{day}}.', ar: 'صُرفت في {{day}}.' },
  leftOpen: { en: '{{amount}} stays open for the next payslip.', ar: 'يبقى {{amount}} للقسيمة التالية.' },
  settled: { en: 'This settles it.', ar: 'تُسدَّد بهذا كاملةً.' },
});
