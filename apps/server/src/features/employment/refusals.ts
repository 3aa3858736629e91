import { defineRefusals } from '../../http/refusals.ts';

export const refusal = defineRefusals({
  own_record: {
    status: 403,
    en: 'Nobody decides or edits their own record. Ask a manager.',
    ar: 'لا يبتّ أحد في سجلّه أو يعدّله بنفسه. اطلب ذلك من أحد المديرين.',
  },
  not_employed: {
    en: "This is outside the person's employment, or before the company's start date.",
    ar: 'هذا خارج مدة عمل الموظف، أو قبل تاريخ بدء الاحتساب.',
  },
  start_day_fixed: {
    field: 'startDay',
    en: 'The start date cannot change once a payslip has been issued.',
    ar: 'لا يمكن تغيير تاريخ البدء بعد إصدار قسيمة راتب.',
  },
  paid_month_left_out: {
    en: 'These dates leave out a month that was already paid. Someone who comes back needs a new login.',
    ar: 'هذه التواريخ تستبعد شهراً صُرف راتبه. من يعود إلى العمل يحتاج إلى حساب جديد.',
  },
});
