import { defineRefusals } from '../../http/refusals.ts';

export const refusal = defineRefusals({
  more_than_owed: { field: 'paid', en: 'Only {{price}} remains to be paid.', ar: 'المتبقي {{price}} فقط.' },
  not_the_renewal_price: {
    field: 'paid',
    en: 'A renewal costs {{price}}.',
    ar: 'مبلغ التجديد هو {{price}}.',
  },
  already_receipted: {
    en: 'Receipt {{number}} already stands for this money.',
    ar: 'هذا المبلغ مسجّل بالفعل في الوصل {{number}}.',
  },
});
