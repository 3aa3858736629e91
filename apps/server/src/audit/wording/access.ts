export const ACCESS_ACTIONS = {
  login_created: { en: 'Login created', ar: 'إنشاء حساب دخول' },
  login_changed: { en: 'Login changed', ar: 'تعديل حساب دخول' },
  login_deactivated: { en: 'Login deactivated', ar: 'إيقاف حساب دخول' },
  login_reactivated: { en: 'Login reactivated', ar: 'إعادة تفعيل حساب دخول' },
  password_issued: { en: 'One-use password issued', ar: 'إصدار كلمة مرور لمرة واحدة' },
  password_chosen: { en: 'Password changed', ar: 'تغيير كلمة المرور' },
  refresh_token_reused: { en: 'A sign-in that seemed copied was ended', ar: 'إنهاء جلسة دخول يُشتبه بنسخها' },
  platform_account_added: { en: 'Platform account added', ar: 'إضافة حساب منصة' },
  platform_account_changed: { en: 'Platform account changed', ar: 'تعديل حساب منصة' },
  platform_account_removed: { en: 'Platform account removed', ar: 'إزالة حساب منصة' },
  platform_password_revealed: { en: 'Platform password revealed', ar: 'إظهار كلمة مرور منصة' },
  platform_password_copied: { en: 'Platform password copied', ar: 'نسخ كلمة مرور منصة' },
};
