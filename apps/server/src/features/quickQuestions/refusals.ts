import { defineRefusals } from '../../http/refusals.ts';

export const refusal = defineRefusals({
  question_not_offered: {
    en: 'This question is no longer offered at this stage. Choose another.',
    ar: 'لم يعد هذا السؤال متاحاً في هذه المرحلة. اختر سؤالاً آخر.',
  },
  already_asked: {
    en: 'You have already asked this. The answer will appear in your chat with the studio.',
    ar: 'سبق أن طرحت هذا السؤال. سيظهر الجواب في محادثتك مع الاستوديو.',
  },
});
