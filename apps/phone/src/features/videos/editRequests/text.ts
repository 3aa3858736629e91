import { defineText } from '../../../language/defineText.ts';

export const useText = defineText({
  requests: { en: 'Edit requests', ar: 'طلبات التعديل' },
  openRequests: { en: 'Open edit requests', ar: 'طلبات التعديل المفتوحة' },
  openCount: {
    en: { one: '1 open edit request', other: '{{count}} open edit requests' },
    ar: {
      one: 'طلب تعديل مفتوح',
      two: 'طلبا تعديل مفتوحان',
      few: '{{count}} طلبات تعديل مفتوحة',
      many: '{{count}} طلب تعديل مفتوح',
      other: '{{count}} طلب تعديل مفتوح',
    },
  },
  noRequests: { en: 'Nobody has asked for a change.', ar: 'لم يطلب أحد أي تعديل.' },
  noneOpen: { en: 'No changes are waiting for you', ar: 'لا تعديلات بانتظارك' },
  howToAsk: {
    en: 'Pause where something should change, then request an edit.',
    ar: 'أوقف الفيديو عند الموضع الذي تريد تغييره، ثم اطلب التعديل.',
  },
  version: { en: 'Version {{number}}', ar: 'النسخة {{number}}' },
  done: { en: 'Done', ar: 'أُنجز' },
  voiceNote: { en: 'Voice note', ar: 'رسالة صوتية' },
  image: { en: 'Image {{number}}', ar: 'الصورة {{number}}' },
  withdraw: { en: 'Withdraw the request', ar: 'سحب الطلب' },
  withdrawTitle: { en: 'Withdraw this request?', ar: 'هل تسحب هذا الطلب؟' },

  requestEdit: { en: 'Request an edit', ar: 'اطلب تعديلاً' },
  whatToChange: { en: 'What should change?', ar: 'ما التعديل المطلوب؟' },
  atMoment: { en: 'At {{moment}}', ar: 'عند {{moment}}' },
  wholeVideo: { en: 'The whole video', ar: 'الفيديو كله' },
  send: { en: 'Send the request', ar: 'أرسل الطلب' },
  sent: { en: 'The editor has your request', ar: 'وصل طلبك إلى المونتير' },
  record: { en: 'Record a voice note', ar: 'سجّل رسالة صوتية' },
  removeVoice: { en: 'Remove the voice note', ar: 'احذف الرسالة الصوتية' },
});
