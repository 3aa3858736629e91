import { defineText } from '../language/defineText.ts';

export const useText = defineText({
  home: { en: 'Home', ar: 'الرئيسية' },
  tasks: { en: 'Tasks', ar: 'المهام' },
  inbox: { en: 'Inbox', ar: 'الرسائل' },
  profile: { en: 'Profile', ar: 'حسابي' },
  switchAccount: { en: 'Switch account', ar: 'تبديل الحساب' },
  savedAccounts: { en: 'Saved accounts', ar: 'الحسابات المحفوظة' },
  language: { en: 'Language', ar: 'اللغة' },
});
