import { defineRefusals } from '../../http/refusals.ts';

export const refusal = defineRefusals({
  spent_in_future: { field: 'spentOn', en: 'This day has not come yet.', ar: 'لم يأتِ هذا اليوم بعد.' },
});
