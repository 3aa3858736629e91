import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  uploads: { en: 'Uploads', ar: 'عمليات الرفع' },
  queued: { en: 'Waiting its turn', ar: 'بانتظار دوره' },
  compressing: { en: 'Compressing, {{percent}}', ar: 'جارٍ الضغط، {{percent}}' },
  sending: { en: 'Uploading, {{percent}}', ar: 'جارٍ الرفع، {{percent}}' },
  offline: { en: 'Waiting for a connection, {{percent}}', ar: 'بانتظار الاتصال، {{percent}}' },
  failed: { en: 'Failed, retry', ar: 'فشل الرفع، أعد المحاولة' },
  fileMissing: {
    en: 'The file is no longer on this phone. Cancel this upload and choose it again.',
    ar: 'لم يعد الملف على هذا الهاتف. ألغِ الرفع واختره من جديد.',
  },
  amountSent: { en: '{{sent}} of {{size}} MB', ar: '{{sent}} من {{size}} ميغابايت' },
  speed: { en: '{{speed}} MB/s', ar: '{{speed}} ميغابايت/ث' },
  timeLeft: { en: '{{time}} left', ar: 'ينتهي خلال {{time}}' },
  uploaded: { en: 'The video for {{title}} has arrived', ar: 'وصل فيديو {{title}}' },
  retry: { en: 'Retry the upload', ar: 'أعد محاولة الرفع' },
  cancel: { en: 'Cancel the upload', ar: 'إلغاء الرفع' },
  cancelTitle: { en: 'Stop this upload?', ar: 'هل توقف هذا الرفع؟' },
  cancelMessage: { en: 'What has been sent so far is deleted.', ar: 'سيُحذف ما أُرسل منه حتى الآن.' },
  stop: { en: 'Stop', ar: 'أوقف' },
  gallery: { en: 'From the gallery', ar: 'من المعرض' },
  files: { en: 'From files', ar: 'من الملفات' },
  hint: {
    en: 'Up to 10 GB. If the app closes or the network drops, the upload goes on from where it stopped.',
    ar: 'حتى 10 غيغابايت. إذا أُغلق التطبيق أو انقطع الاتصال، يُستأنف الرفع من حيث توقف.',
  },
  cannotKeep: {
    en: 'The video could not be opened. Check that the phone has room for a copy of it.',
    ar: 'تعذّر فتح الفيديو. تأكد من وجود مساحة لنسخة منه على الهاتف.',
  },
});
