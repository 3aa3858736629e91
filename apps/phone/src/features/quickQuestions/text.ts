import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  ask: { en: 'Ask a quick question', ar: 'اطرح سؤالاً سريعاً' },
  yourQuestion: { en: 'Your question', ar: 'سؤالك' },
  goesTo: { en: 'Goes to: {{department}}', ar: 'يصل إلى: {{department}}' },
  details: { en: 'Anything to add', ar: 'تفاصيل إضافية' },
  send: { en: 'Send the question', ar: 'إرسال السؤال' },
  template: { en: 'Quick question', ar: 'سؤال سريع' },
  newTemplate: { en: 'New question', ar: 'سؤال جديد' },
  templatesHint: {
    en: "A client picks from the questions of their episode's stage.",
    ar: 'يختار العميل من أسئلة المرحلة التي وصلت إليها حلقته.',
  },
  stage: { en: 'Stage', ar: 'المرحلة' },
  department: { en: 'Who answers it', ar: 'من يجيب عنه' },
  inEnglish: { en: 'In English', ar: 'بالإنجليزية' },
  inArabic: { en: 'In Arabic', ar: 'بالعربية' },
  remove: { en: 'Remove the question', ar: 'إزالة السؤال' },
  removeQuestion: { en: 'Stop offering this question?', ar: 'هل توقف عرض هذا السؤال؟' },
  allAnswered: { en: 'Every question has been answered', ar: 'أُجيب عن كل الأسئلة' },
});
