import { defineRefusals } from '../../http/refusals.ts';

export const refusal = defineRefusals({
  host_not_staff: {
    field: 'hostId',
    en: 'Choose someone who works here.',
    ar: 'اختر أحد الموظفين الحاليين.',
  },
});
