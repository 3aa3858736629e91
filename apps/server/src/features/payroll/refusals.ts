import { defineRefusals } from '../../http/refusals.ts';

export const refusal = defineRefusals({
  wrong_currency: { en: "Enter it in the salary's own currency.", ar: 'أدخل المبلغ بعملة الراتب نفسها.' },
  currency_fixed: {
    field: 'fromMonth',
    en: 'A month that was paid keeps its currency. Start the new salary in a later month.',
    ar: 'الشهر المصروف يبقى بعملته. ابدأ الراتب الجديد من شهر لاحق.',
  },
  salary_needed: {
    en: 'A month that was paid would be left without a salary in its currency. Correct this salary instead.',
    ar: 'سيبقى شهر مصروف بلا راتب بعملته. صحّح هذا الراتب بدل حذفه.',
  },
  salary_replaced: {
    en: 'Another salary now starts in that month. Delete that one first.',
    ar: 'يوجد راتب آخر يبدأ من ذلك الشهر. احذفه أولاً.',
  },
  month_not_reached: { en: 'This month has not begun.', ar: 'لم يبدأ هذا الشهر بعد.' },
  month_not_over: {
    en: 'Payslips can be issued once the month is over.',
    ar: 'تصدر القسائم بعد انتهاء الشهر.',
  },
  nothing_to_pay: { en: 'No issued payslip is waiting to be paid.', ar: 'لا توجد قسيمة صادرة تنتظر الصرف.' },
  figures_changed: {
    en: 'The figures changed a moment ago. Check them and try again.',
    ar: 'تغيّرت الأرقام قبل قليل. راجعها وحاول مجدداً.',
  },
  day_not_on_payslip: {
    field: 'day',
    en: 'This payslip has no absence or late arrival on that day.',
    ar: 'ليس في هذه القسيمة غياب أو تأخير في ذلك اليوم.',
  },
  dispute_open: {
    en: 'Your earlier dispute about this is still open.',
    ar: 'اعتراضك السابق على هذا ما زال مفتوحاً.',
  },
  already_answered: { en: 'This dispute has already been answered.', ar: 'سبق الرد على هذا الاعتراض.' },
});
