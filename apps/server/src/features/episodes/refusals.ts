import { defineRefusals } from '../../http/refusals.ts';

export const refusal = defineRefusals({
  wrong_stage: {
    en: 'This episode is in {{stage}} now, so this step does not apply.',
    ar: 'هذه الحلقة الآن في مرحلة {{stage}}، فلا تنطبق عليها هذه الخطوة.',
  },
  episode_completed: {
    en: 'This episode is complete, so it has no deadline.',
    ar: 'اكتملت هذه الحلقة، فليس لها موعد نهائي.',
  },
  filming_already_started: { en: 'Filming has already started.', ar: 'بدأ التصوير بالفعل.' },
  filming_not_started: { en: 'Start filming first.', ar: 'ابدأ التصوير أولاً.' },
  not_published: { en: 'This episode is not published yet.', ar: 'لم تُنشر هذه الحلقة بعد.' },
  date_not_later: {
    field: 'dueAt',
    en: 'Choose a time after the present deadline.',
    ar: 'اختر وقتاً بعد الموعد الحالي.',
  },
  promotion_running: { en: 'Promotion is already running.', ar: 'الترويج جارٍ بالفعل.' },
  promotion_not_running: { en: 'Promotion is not running.', ar: 'الترويج غير جارٍ.' },
  still_promoted: {
    en: 'Its promotion is running. Stop it first.',
    ar: 'ترويج الحلقة ما زال جارياً. أوقفه أولاً.',
  },
});
