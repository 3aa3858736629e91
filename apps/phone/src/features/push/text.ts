import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  channel: { en: 'Work and messages', ar: 'العمل والرسائل' },
  why: {
    en: 'Hear about messages and work that needs you, even when the app is closed.',
    ar: 'تصلك الرسائل وكل ما يحتاج إليك حتى والتطبيق مغلق.',
  },
  askable: { en: 'Turn on notifications', ar: 'تفعيل الإشعارات' },
  blocked: { en: 'Allow notifications in Settings', ar: 'اسمح بالإشعارات من الإعدادات' },
});
