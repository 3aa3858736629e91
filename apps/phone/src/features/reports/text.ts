import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  showAll: { en: 'Show all {{total}}', ar: 'عرض الكل ({{total}})' },
  inDays: { en: '{{figure}} days', ar: '{{figure}} يوم' },
  inHours: { en: '{{figure}} hours', ar: '{{figure}} ساعة' },
  chooseClient: { en: 'Choose a client', ar: 'اختر عميلاً' },
  posts: { en: 'From contract to results', ar: 'من العقد إلى النتائج' },
  promotion: { en: 'Promotion', ar: 'الترويج' },
  renewal: { en: 'Renewal', ar: 'التجديد' },
});
