import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  videos: {
    en: { one: '1 video', other: '{{count}} videos' },
    ar: {
      one: 'فيديو واحد',
      two: 'فيديوان',
      few: '{{count}} فيديوهات',
      many: '{{count}} فيديو',
      other: '{{count}} فيديو',
    },
  },
  dueCount: { en: '{{number}} due', ar: 'المستحقة {{number}}' },
  overdueCount: { en: '{{number}} overdue now', ar: 'المتأخرة الآن {{number}}' },
  version: { en: 'Version {{number}}', ar: 'النسخة {{number}}' },
  noEditors: { en: 'Management has not added an editor yet.', ar: 'لم تضف الإدارة أي مونتير بعد.' },
  uploadedToday: { en: 'Uploaded today', ar: 'رُفعت اليوم' },
  dueToday: { en: 'Due today', ar: 'مستحقة اليوم' },
  overdue: { en: 'Overdue', ar: 'متأخرة' },
});
