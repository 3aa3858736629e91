import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  add: { en: 'Add a holiday', ar: 'إضافة عطلة' },
  emptyHint: {
    en: 'Nobody is late or absent on a holiday, and it uses no leave.',
    ar: 'لا تأخير ولا غياب في العطلة، ولا تُخصم من رصيد الإجازات.',
  },
  name: { en: 'Name', ar: 'المناسبة' },
  firstDay: { en: 'First day', ar: 'اليوم الأول' },
  lastDay: { en: 'Last day', ar: 'اليوم الأخير' },
  remove: { en: 'Remove this holiday', ar: 'إزالة هذه العطلة' },
  removeHint: {
    en: '{{day}} becomes an ordinary day, for attendance, leave and pay.',
    ar: 'سيُعدّ {{day}} يوماً عادياً في الحضور والإجازات والرواتب.',
  },
});
