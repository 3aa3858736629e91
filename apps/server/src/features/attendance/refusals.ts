import { defineRefusals } from '../../http/refusals.ts';

export const refusal = defineRefusals({
  no_zone: {
    en: 'There is no work zone yet. HR adds one, under Zones and shifts.',
    ar: 'لا يوجد موقع عمل بعد. تضيفه الموارد البشرية من «المواقع والدوام».',
  },
  too_early: {
    en: 'Check-in opens {{hours}} hours before your shift.',
    ar: 'يبدأ تسجيل الحضور قبل الدوام بـ{{hours}} ساعات.',
  },
  not_checked_in: { en: 'You have not checked in.', ar: 'لم تسجّل حضورك.' },
  day_not_reached: { en: 'That time has not come yet.', ar: 'لم يحن هذا الوقت بعد.' },
  shift_not_over: {
    en: 'An absence can be confirmed once the shift is over.',
    ar: 'يمكن تثبيت الغياب بعد انتهاء الدوام.',
  },
  not_expected_at_work: {
    en: 'Nobody is late or absent on a day off or on leave.',
    ar: 'لا يُحتسب تأخير ولا غياب في عطلة أو إجازة.',
  },
});
