import { defineText } from '../language/defineText.ts';

export const useText = defineText({
  welcome: { en: 'Welcome to the studio', ar: 'أهلاً بك في الاستوديو' },
  tagline: {
    en: 'Every episode, from the first idea to its results.',
    ar: 'كل حلقة، من الفكرة الأولى حتى النتائج.',
  },
  client: { en: 'Client', ar: 'عميل' },
  staff: { en: 'Staff', ar: 'موظف' },
  username: { en: 'Username', ar: 'اسم المستخدم' },
  password: { en: 'Password', ar: 'كلمة المرور' },
  signIn: { en: 'Sign in', ar: 'تسجيل الدخول' },
  noAccount: {
    en: 'No account, or forgot your password? Ask the studio’s management.',
    ar: 'ليس لديك حساب أو نسيت كلمة المرور؟ راجع إدارة الاستوديو.',
  },
  savedAccounts: { en: 'Saved accounts', ar: 'الحسابات المحفوظة' },
  accountsUnreadable: {
    en: 'The accounts saved on this phone could not be read',
    ar: 'تعذّرت قراءة الحسابات المحفوظة على هذا الهاتف',
  },
  accountsUnreadableHint: {
    en: 'If trying again does not help, free some storage space and restart the phone.',
    ar: 'إذا لم تنفع إعادة المحاولة، وفّر مساحة تخزين ثم أعد تشغيل الهاتف.',
  },
  addAccount: { en: 'Add an account', ar: 'إضافة حساب' },
  signInAgain: { en: 'Sign in again', ar: 'سجّل الدخول مجدداً' },
  signOut: { en: 'Sign out', ar: 'تسجيل الخروج' },
  remove: { en: 'Remove from this phone', ar: 'إزالة من هذا الهاتف' },
  signOutTitle: { en: 'Sign {{name}} out?', ar: 'تسجيل خروج {{name}}؟' },
  signOutMessage: {
    en: 'The account, and anything of its that is not sent yet, is removed from this phone.',
    ar: 'سيُزال الحساب من هذا الهاتف مع كل ما لم يُرسل منه بعد.',
  },
  choosePassword: { en: 'Choose your password', ar: 'اختر كلمة مرورك' },
  choosePasswordWhy: {
    en: 'Welcome, {{name}}. The password that you were given works only once.',
    ar: 'أهلاً {{name}}. كلمة المرور التي استلمتها تعمل مرة واحدة فقط.',
  },
  changePassword: { en: 'Change password', ar: 'تغيير كلمة المرور' },
  currentPassword: { en: 'Current password', ar: 'كلمة المرور الحالية' },
  newPassword: { en: 'New password', ar: 'كلمة المرور الجديدة' },
  newPasswordHint: { en: 'At least 8 characters.', ar: '8 أحرف على الأقل.' },
  passwordChanged: {
    en: 'Password changed. Your other phones are signed out.',
    ar: 'تغيّرت كلمة المرور وسُجّل الخروج من هواتفك الأخرى.',
  },
});
