import { defineRefusals } from '../../http/refusals.ts';

export const refusal = defineRefusals({
  slot_taken: { en: 'Another appointment holds that time.', ar: 'هذا الوقت محجوز لموعد آخر.' },
  slot_not_offered: {
    en: 'That time is no longer offered. Choose another, or ask for a custom time.',
    ar: 'لم يعد هذا الوقت متاحاً. اختر غيره أو اطلب وقتاً خاصاً.',
  },
  start_not_later: {
    field: 'requestedStart',
    en: 'Choose a time after the present appointment.',
    ar: 'اختر وقتاً بعد الموعد الحالي.',
  },
  appointment_changed: {
    en: 'This appointment has changed, so this step no longer applies.',
    ar: 'تغيّرت حالة هذا الموعد، فلم تعد هذه الخطوة ممكنة.',
  },
  appointment_started: {
    en: 'This appointment has already begun. Message the studio.',
    ar: 'بدأ هذا الموعد بالفعل. راسل الاستوديو.',
  },
  subscription_expired: {
    en: 'Your subscription has ended. Renew it to book, or message the studio.',
    ar: 'انتهى اشتراكك. جدّده لتحجز، أو راسل الاستوديو.',
  },
  episode_already_filmed: {
    field: 'episodeIds',
    en: '“{{title}}” has already been filmed.',
    ar: 'تم تصوير «{{title}}» بالفعل.',
  },
});
