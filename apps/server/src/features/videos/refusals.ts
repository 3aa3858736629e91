import { defineRefusals } from '../../http/refusals.ts';

export const refusal = defineRefusals({
  closed_to_edits: {
    en: 'Versions and edit requests are taken from the start of editing until the episode is published.',
    ar: 'تُقبل النسخ وطلبات التعديل من بداية المونتاج حتى نشر الحلقة.',
  },
  too_many_versions: {
    en: 'An episode holds up to {{limit}} versions. Withdraw one first.',
    ar: 'الحد الأعلى للحلقة {{limit}} نسخة. اسحب إحدى النسخ أولاً.',
  },
  video_not_playable: { en: 'This version cannot be played yet.', ar: 'هذه النسخة غير جاهزة للتشغيل بعد.' },
  video_not_released: { en: 'Send a version to the client first.', ar: 'أرسل نسخة إلى العميل أولاً.' },
  edit_requests_open: {
    en: 'Tick off the open edit requests first.',
    ar: 'أنجز طلبات التعديل المفتوحة أولاً.',
  },
  not_own_edit_request: { en: 'Only its author can withdraw a request.', ar: 'لا يسحب الطلب إلا صاحبه.' },
  video_ended_editing: {
    en: 'Editing ended with this version, so it stays. Upload a new one instead.',
    ar: 'انتهى المونتاج بهذه النسخة، فلا يمكن سحبها. ارفع نسخة جديدة.',
  },
});
