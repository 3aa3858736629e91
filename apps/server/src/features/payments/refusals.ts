import { defineRefusals } from '../../http/refusals.ts';

export const refusal = defineRefusals({
  card_payment_not_set_up: {
    en: 'Card payment is not set up yet. Please pay the sales team in person.',
    ar: 'الدفع بالبطاقة غير مفعّل بعد. يرجى الدفع لدى قسم المبيعات.',
  },
  gateway_unavailable: {
    status: 502,
    en: 'The card service is not answering. Try again in a few minutes.',
    ar: 'بوابة الدفع لا تستجيب. حاول مجدداً بعد دقائق.',
  },
  amount_needed: { field: 'amount', en: 'Enter the amount to pay.', ar: 'أدخل المبلغ الذي تريد دفعه.' },
  not_the_price: { en: 'The amount to pay is {{price}}.', ar: 'المبلغ المطلوب هو {{price}}.' },
  too_small_for_dollars: {
    en: 'This is less than a cent, so pay it in dinars.',
    ar: 'المبلغ أقل من سنت، فادفعه بالدينار.',
  },
});
