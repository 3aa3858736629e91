import { defineRefusals } from '../../http/refusals.ts';

export const refusal = defineRefusals({
  design_task_moved_on: {
    en: 'This step does not apply to the task as it stands now.',
    ar: 'لا تنطبق هذه الخطوة على المهمة في حالتها الحالية.',
  },
});
