import { defineRefusals } from '../../http/refusals.ts';

export const refusal = defineRefusals({
  not_staff: { field: 'assigneeId', en: 'Choose someone who works here.', ar: 'اختر أحد الموظفين الحاليين.' },
});
