import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  add: { en: 'Add an account', ar: 'إضافة حساب' },
  edit: { en: 'Edit the account', ar: 'تعديل الحساب' },
  remove: { en: 'Remove the account', ar: 'إزالة الحساب' },
  removeQuestion: {
    en: 'Remove this account and erase its password?',
    ar: 'هل تزيل هذا الحساب وتمحو كلمة مروره؟',
  },
  forget: { en: 'Erase the saved password', ar: 'محو كلمة المرور المحفوظة' },
  forgetQuestion: { en: 'Erase the saved password?', ar: 'هل تمحو كلمة المرور المحفوظة؟' },
  platform: { en: 'Platform', ar: 'المنصة' },
  handle: { en: 'Account name', ar: 'اسم الحساب' },
  password: { en: 'Password', ar: 'كلمة المرور' },
  passwords: { en: 'Passwords', ar: 'كلمات المرور' },
  whoSees: {
    en: 'Seen only by the client, their publisher, operations and management. Each look is logged.',
    ar: 'لا يراها إلا العميل وناشره والعمليات والإدارة، ويُسجَّل كل اطلاع عليها.',
  },
  keepHint: { en: 'Leave it empty to keep the saved one.', ar: 'اتركها فارغة للإبقاء على المحفوظة.' },
  noPassword: { en: 'No password saved', ar: 'لا توجد كلمة مرور محفوظة' },
  reveal: { en: 'Reveal', ar: 'إظهار' },
  hide: { en: 'Hide', ar: 'إخفاء' },
  copy: { en: 'Copy', ar: 'نسخ' },
  hidesSoon: { en: 'It hides again after 30 seconds.', ar: 'تختفي بعد 30 ثانية.' },
  openProfile: { en: 'Open the profile', ar: 'فتح الصفحة' },
  emptyHint: {
    en: 'Add the accounts on which the episodes are published.',
    ar: 'أضف الحسابات التي تُنشر عليها الحلقات.',
  },
});
