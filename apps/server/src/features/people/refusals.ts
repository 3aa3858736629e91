import { defineRefusals } from '../../http/refusals.ts';

export const refusal = defineRefusals({
  username_taken: {
    field: 'username',
    en: 'Someone already has this username.',
    ar: 'اسم المستخدم هذا مستعمل.',
  },
  last_manager: {
    en: 'The company needs a manager. Add another one first.',
    ar: 'تحتاج الشركة إلى مدير. أضف مديراً آخر أولاً.',
  },
  account_type_fixed: {
    field: 'role',
    en: 'A login cannot change between client and staff. Create a new one.',
    ar: 'لا يمكن تحويل الحساب بين عميل وموظف. أنشئ حساباً جديداً.',
  },
  login_client_in_trash: {
    en: 'This client is in the trash. Restore the client, or choose another for this login.',
    ar: 'هذا العميل في سلة المحذوفات. استعده، أو اختر عميلاً آخر لهذا الحساب.',
  },
  login_in_use: { en: 'This login already exists and is in use.', ar: 'هذا الحساب موجود وقيد الاستخدام.' },
  own_password: { en: 'Change your own password from your profile.', ar: 'غيّر كلمة مرورك من ملفك الشخصي.' },
  wrong_role: { en: 'Choose an active person whose role is {{role}}.', ar: 'اختر شخصاً نشطاً دوره: {{role}}.' },
});
