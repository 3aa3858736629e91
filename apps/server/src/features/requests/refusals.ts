import { defineRefusals } from '../../http/refusals.ts';

export const refusal = defineRefusals({
  leave_in_past: {
    field: 'firstDay',
    en: 'This day has passed. HR enters past leave.',
    ar: 'هذا اليوم مضى. الموارد البشرية تسجّل الإجازات السابقة.',
  },
  leave_not_past: {
    field: 'firstDay',
    en: 'Choose a day that has passed. People ask for coming leave themselves.',
    ar: 'اختر يوماً مضى. الإجازات القادمة يطلبها الموظف بنفسه.',
  },
  leave_overlaps: {
    en: 'Other leave already covers some of these days.',
    ar: 'توجد إجازة أخرى تشمل بعض هذه الأيام.',
  },
  no_working_days: { en: 'None of these is a working day.', ar: 'ليس بين هذه الأيام يوم عمل.' },
  already_checked_in: { en: 'You have already checked in today.', ar: 'سجّلت حضورك اليوم بالفعل.' },
  exception_waiting: {
    en: "Today's exception is already with the director.",
    ar: 'طلب استثناء اليوم لدى المدير التنفيذي بالفعل.',
  },
  already_decided: { en: 'This request has already been decided.', ar: 'سبق البتّ في هذا الطلب.' },
  not_rejected: {
    en: 'Only a rejected request can be reopened.',
    ar: 'لا يُعاد فتح الطلب إلا إذا كان مرفوضاً.',
  },
  exception_replaced: {
    en: 'Another exception already stands for that day.',
    ar: 'يوجد طلب استثناء آخر قائم لذلك اليوم.',
  },
  cannot_cancel: { en: 'You cannot cancel this request now.', ar: 'لا يمكنك إلغاء هذا الطلب الآن.' },
  has_left: {
    en: 'The last day of work has passed, so there is no salary to recover an advance from.',
    ar: 'مضى آخر يوم عمل، فلا يوجد راتب تُستقطع منه السلفة.',
  },
  nothing_to_pay_out: {
    en: 'This is not an approved advance that waits to be paid out.',
    ar: 'هذه ليست سلفة معتمدة تنتظر الصرف.',
  },
});
