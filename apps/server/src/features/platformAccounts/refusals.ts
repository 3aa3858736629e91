import { defineRefusals } from '../../http/refusals.ts';

export const refusal = defineRefusals({
  platform_account_listed: {
    field: 'handle',
    en: 'This account is already listed.',
    ar: 'هذا الحساب مضاف من قبل.',
  },
  no_platform_password: {
    en: 'No password is saved for this account.',
    ar: 'لا توجد كلمة مرور محفوظة لهذا الحساب.',
  },
});
