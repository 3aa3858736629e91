import { defineRefusals } from '../../http/refusals.ts';

export const refusal = defineRefusals({
  bad_credentials: {
    status: 400,
    en: 'Wrong username or password.',
    ar: 'اسم المستخدم أو كلمة المرور غير صحيحة.',
  },
  password_expired: {
    status: 400,
    en: 'This one-use password has expired. Ask management for a new one.',
    ar: 'انتهت صلاحية كلمة المرور المؤقتة. اطلب واحدة جديدة من الإدارة.',
  },
  wrong_password: {
    status: 400,
    field: 'currentPassword',
    en: 'This is not your current password.',
    ar: 'هذه ليست كلمة مرورك الحالية.',
  },
  password_unchanged: {
    status: 400,
    field: 'newPassword',
    en: 'Choose a password that differs from the old one.',
    ar: 'اختر كلمة مرور مختلفة عن السابقة.',
  },
  sign_in_ended: {
    status: 401,
    en: 'This sign-in has ended. Sign in again.',
    ar: 'انتهت هذه الجلسة. سجّل الدخول من جديد.',
  },
  too_many_guesses: {
    status: 429,
    en: 'Too many wrong passwords. Try again in {{minutes}} minutes.',
    ar: 'محاولات خاطئة كثيرة. حاول بعد {{minutes}} دقيقة.',
  },
});
