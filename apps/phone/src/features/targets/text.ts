import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  thisMonth: { en: 'Results delivered this month', ar: 'النتائج المسلّمة هذا الشهر' },
  progress: { en: '{{delivered}} of {{target}}', ar: '{{delivered}} من {{target}}' },
  reached: { en: 'Target reached', ar: 'تحقق الهدف' },
  toGo: { en: '{{left}} to go', ar: 'المتبقي {{left}}' },
  notSet: { en: 'No target is set', ar: 'لم يُحدَّد هدف' },
  target: { en: 'Target', ar: 'الهدف' },
  setTarget: { en: 'Set the target', ar: 'تحديد الهدف' },
  targetHint: {
    en: 'Results a month, from {{month}} until you set another.',
    ar: 'عدد النتائج في الشهر، ابتداءً من {{month}} وحتى تحدد غيره.',
  },
  noPublishers: {
    en: 'There is no publisher yet. Management adds staff.',
    ar: 'لا يوجد ناشر بعد. الإدارة تضيف الموظفين.',
  },
});
