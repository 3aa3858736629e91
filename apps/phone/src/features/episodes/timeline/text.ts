import { defineText } from '../../../language/defineText.ts';

export const useText = defineText({
  stageFinished: { en: 'finished', ar: 'منتهية' },
  stageCurrent: { en: 'current stage', ar: 'المرحلة الحالية' },
  stageUpcoming: { en: 'not started', ar: 'لم تبدأ' },
  unassigned: { en: 'Unassigned', ar: 'بلا مسؤول' },
  note: { en: 'Note', ar: 'ملاحظة' },
  noteHint: {
    en: 'The client and the team see this in the timeline.',
    ar: 'يراها العميل والفريق في مسار الحلقة.',
  },
  confirm: { en: 'Confirm', ar: 'تأكيد' },

  finishPreparation: { en: 'Preparation done', ar: 'انتهى الإعداد' },
  startFilming: { en: 'Start filming', ar: 'ابدأ التصوير' },
  endFilming: { en: 'End filming', ar: 'أنهِ التصوير' },
  finishEditing: { en: 'Finish without approval', ar: 'إنهاء دون اعتماد العميل' },

  publish: { en: 'Mark as published', ar: 'تم النشر' },
  postLink: { en: 'Link to the post', ar: 'رابط المنشور' },
  viewPost: { en: 'View the post', ar: 'عرض المنشور' },
  correctLink: { en: 'Correct the link', ar: 'تصحيح الرابط' },
  postpone: { en: 'Postpone publishing', ar: 'تأجيل النشر' },
  newTime: { en: 'New time', ar: 'الموعد الجديد' },

  budget: { en: 'Budget', ar: 'الميزانية' },
  setBudget: { en: 'Set the budget', ar: 'تحديد الميزانية' },
  status: { en: 'Status', ar: 'الحالة' },
  off: { en: 'Not started', ar: 'لم يبدأ' },
  running: { en: 'Running', ar: 'جارٍ' },
  stopped: { en: 'Stopped', ar: 'متوقف' },
  startPromotion: { en: 'Start promotion', ar: 'ابدأ الترويج' },
  stopPromotion: { en: 'Stop promotion', ar: 'أوقف الترويج' },
  restartPromotion: { en: 'Restart promotion', ar: 'استأنف الترويج' },
  finishPromotion: { en: 'Move on to results', ar: 'انتقل إلى النتائج' },

  resultsImage: { en: 'Results image', ar: 'صورة النتائج' },
  addResults: { en: 'Add the results image', ar: 'أضف صورة النتائج' },
  replaceResults: { en: 'Replace the image', ar: 'استبدال الصورة' },
  resultsHint: { en: 'Adding it completes the episode.', ar: 'بإضافتها تكتمل الحلقة.' },
});
