import { defineRefusals } from '../../http/refusals.ts';

export const refusal = defineRefusals({
  not_a_video: {
    status: 400,
    en: 'This file is not a video that can be read. Export it as MP4, MOV, MKV or WebM.',
    ar: 'هذا الملف ليس فيديو يمكن قراءته. صدّره بصيغة MP4 أو MOV أو MKV أو WebM.',
  },
  video_truncated: {
    status: 400,
    en: 'This video is cut short: its export or copy did not finish. Export it again.',
    ar: 'هذا الفيديو ناقص، إذ لم يكتمل تصديره أو نسخه. صدّره من جديد.',
  },
  video_too_long: {
    status: 400,
    en: 'This video is longer than {{hours}} hours.',
    ar: 'مدة هذا الفيديو تتجاوز {{hours}} ساعات.',
  },
  video_above_8k: {
    status: 400,
    en: 'This video is larger than 8K. Export it at a lower resolution.',
    ar: 'دقة هذا الفيديو أعلى من 8K. صدّره بدقة أقل.',
  },
});
