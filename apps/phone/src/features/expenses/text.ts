import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  add: { en: 'Add an expense', ar: 'إضافة مصروف' },
  expense: { en: 'Expense', ar: 'مصروف' },
  totalExpenses: { en: 'Total expenses', ar: 'إجمالي المصروفات' },
  payrollPaid: { en: 'Payroll paid', ar: 'الرواتب المدفوعة' },
  moneyOut: { en: 'All money out', ar: 'مجموع الإنفاق' },
  emptyHint: { en: 'No expense was entered for this month.', ar: 'لم يُسجَّل أي مصروف في هذا الشهر.' },
  note: { en: 'What was it for?', ar: 'بيان المصروف' },
  amount: { en: 'Amount', ar: 'المبلغ' },
  rateHint: {
    en: "Dollars convert at the department's rate for that day.",
    ar: 'يُحوَّل الدولار بسعر القسم في ذلك اليوم.',
  },
  converted: { en: 'Counted as {{dinars}}, at {{rate}}.', ar: 'محتسب بمبلغ {{dinars}}، بسعر {{rate}}.' },
  department: { en: 'Department', ar: 'القسم' },
  noDepartments: { en: 'Management adds departments.', ar: 'الإدارة تضيف الأقسام.' },
  spentOn: { en: 'Day', ar: 'التاريخ' },
});
