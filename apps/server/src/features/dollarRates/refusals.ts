import { LARGE_RATE_CHANGE } from '@studio/domain/dollarRates/endpoints';
import { defineRefusals } from '../../http/refusals.ts';

export const refusal = defineRefusals({
  no_dollar_rate: {
    en: '{{department}} has no dollar rate for {{day}}. Accounts sets it, under Dollar rates.',
    ar: 'لا يوجد سعر دولار لقسم {{department}} في {{day}}. تحدده الحسابات من «أسعار الدولار».',
  },
  no_sales_department: {
    en: "There is no dollar rate for clients' money yet. Accounts chooses the sales department, under Dollar rates.",
    ar: 'لا يوجد سعر دولار لدفعات العملاء بعد. تختار الحسابات قسم المبيعات من «أسعار الدولار».',
  },
  [LARGE_RATE_CHANGE]: {
    en: 'This moves the rate from {{from}} to {{to}} dinars for $1, which is more than 10%.',
    ar: 'سيتغير السعر من {{from}} إلى {{to}} دينار للدولار الواحد، أي بأكثر من 10%.',
  },
});
