import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  bell: { en: 'Notifications', ar: 'الإشعارات' },
  assistant: { en: 'Assistant', ar: 'المساعد' },
  bellHint: { en: 'You will be told here when something needs you.', ar: 'سنخبرك هنا بكل ما يحتاج إليك.' },
  assistantHint: {
    en: 'Messages about your attendance, requests and pay come here.',
    ar: 'تصلك هنا رسائل الحضور والطلبات والراتب.',
  },
  markAllRead: { en: 'Mark all as read', ar: 'تحديد الكل كمقروء' },
  unread: { en: 'New', ar: 'جديد' },
});
