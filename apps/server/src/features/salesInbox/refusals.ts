import { defineRefusals } from '../../http/refusals.ts';

export const refusal = defineRefusals({
  address_taken: {
    field: 'email',
    en: 'A lead or a client already has this address. Search for them instead.',
    ar: 'هذا البريد مسجّل لعميل أو عميل محتمل. ابحث عنه بدلاً من إضافته.',
  },
  already_a_client: {
    en: 'This lead is already a client. Open the client to change their details.',
    ar: 'أصبح هذا عميلاً. افتح صفحة العميل لتعديل بياناته.',
  },
});
