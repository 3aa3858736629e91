import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  startDay: { en: 'Start date', ar: 'تاريخ بدء الاحتساب' },
  startDayHint: {
    en: 'Attendance and pay count from this day, or else from the month the app was set up. Choose a 1st to pay that month in full.',
    ar: 'يُحتسب الحضور والراتب من هذا اليوم، وإلا فمن شهر إعداد التطبيق. اختر أول الشهر ليُصرف راتبه كاملاً.',
  },
  payday: { en: 'Payday', ar: 'يوم صرف الرواتب' },
  paydayHint: {
    en: 'A day of the next month, from 2 to 28. Payslips go out the day before.',
    ar: 'يوم من الشهر التالي، من 2 إلى 28. تصدر القسائم قبله بيوم.',
  },
  overtimeFactor: { en: 'Overtime factor', ar: 'معامل الوقت الإضافي' },
  overtimeFactorHint: { en: '1.5 pays time and a half.', ar: '1.5 تعني أن الساعة تُحسب بساعة ونصف.' },
  leaveDays: { en: 'Days of leave a year', ar: 'أيام الإجازة السنوية' },
  zone: { en: 'Zone and shift', ar: 'موقع العمل والدوام' },
  zoneHint: {
    en: 'It sets the hours. A check-in counts in any zone.',
    ar: 'يحدد ساعات الدوام. يُقبل الحضور في أي موقع.',
  },
  joinedOn: { en: 'First day of work', ar: 'تاريخ المباشرة' },
  leftOn: { en: 'Last day of work', ar: 'آخر يوم عمل' },
  leftOnHint: {
    en: 'Otherwise it is the day on which the login is deactivated.',
    ar: 'إن لم يُحدَّد فهو يوم إيقاف الحساب.',
  },
  isStaying: { en: 'Remove the last day', ar: 'إزالة آخر يوم' },
});
