import { defineRefusals } from '../../http/refusals.ts';

export const refusal = defineRefusals({
  zone_in_use: {
    en: 'People such as {{name}} still take their shift from this zone. Give them another one first, or edit this one.',
    ar: 'ما زال دوام بعض الموظفين، ومنهم {{name}}، يتبع هذا الموقع. انقلهم إلى موقع آخر أولاً، أو عدّل هذا الموقع.',
  },
});
