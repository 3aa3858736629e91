import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  version: { en: 'Version {{number}}', ar: 'النسخة {{number}}' },
  watchVersion: { en: 'Watch version {{number}}', ar: 'شاهد النسخة {{number}}' },
  processing: { en: 'Processing', ar: 'قيد المعالجة' },
  failed: { en: 'Failed', ar: 'فشلت' },
  draft: { en: 'Not sent yet', ar: 'لم تُرسل بعد' },
  released: { en: 'Sent for review', ar: 'أُرسلت للمراجعة' },
  approved: { en: 'Approved', ar: 'معتمدة' },
  final: { en: 'Final', ar: 'نهائية' },
  processingHint: { en: 'It will play here in a moment.', ar: 'ستظهر هنا بعد قليل.' },
  failedHint: {
    en: 'This video could not be processed. Export it again and upload it.',
    ar: 'تعذّرت معالجة هذا الفيديو. صدّره من جديد وارفعه.',
  },
  moreQualities: { en: 'More qualities are still being prepared.', ar: 'ما زالت بقية الجودات قيد التجهيز.' },
  noVersion: { en: 'No version to watch yet.', ar: 'لا توجد نسخة للمشاهدة بعد.' },
  playbackFailed: { en: 'The video stopped. Check your connection.', ar: 'توقف الفيديو. تحقق من اتصالك.' },

  uploadFirst: { en: 'Upload the video', ar: 'ارفع الفيديو' },
  uploadNext: { en: 'Upload a new version', ar: 'ارفع نسخة جديدة' },
  sendToClient: { en: 'Send to the client', ar: 'أرسل إلى العميل' },
  send: { en: 'Send', ar: 'إرسال' },
  readyMessage: { en: 'Message to the client', ar: 'رسالة إلى العميل' },
  usualMessage: { en: 'Your video is ready to review.', ar: 'الفيديو جاهز لمراجعتكم.' },
  closesRequests: {
    en: 'Sending it ticks off the open edit requests.',
    ar: 'بإرسالها تُعدّ طلبات التعديل المفتوحة منجزة.',
  },
  more: { en: 'More options', ar: 'خيارات أخرى' },
  correctMessage: { en: 'Edit the message', ar: 'تعديل الرسالة' },
  withdraw: { en: 'Withdraw', ar: 'سحب النسخة' },
  withdrawTitle: { en: 'Withdraw version {{number}}?', ar: 'هل تسحب النسخة {{number}}؟' },
  withdrawMessage: {
    en: 'Nobody will see it or its edit requests any more.',
    ar: 'لن يرى أحد هذه النسخة ولا طلبات تعديلها بعد الآن.',
  },

  approve: { en: 'Approve', ar: 'اعتماد' },
  approveTitle: { en: 'Approve version {{number}}?', ar: 'هل تعتمد النسخة {{number}}؟' },
  approveMessage: { en: 'The episode then moves on to publishing.', ar: 'ستنتقل الحلقة بعدها إلى النشر.' },
  awaitsReview: { en: 'Ready for your review', ar: 'بانتظار مراجعتك' },
  watchAndReview: { en: 'Watch and review', ar: 'شاهد وراجع' },

  download: { en: 'Download', ar: 'تنزيل' },
  downloading: { en: 'Downloading, {{percent}}', ar: 'جارٍ التنزيل، {{percent}}' },
  cancelDownload: { en: 'Cancel the download', ar: 'إلغاء التنزيل' },
  savedToGallery: { en: 'Saved to your gallery', ar: 'حُفظ الفيديو في المعرض' },
  downloadFailed: {
    en: 'The download stopped. Check your connection and free space, and try again.',
    ar: 'توقف التنزيل. تحقق من الاتصال والمساحة وحاول مجدداً.',
  },
  galleryDenied: {
    en: 'This app may not save to your gallery. Allow it in Settings.',
    ar: 'لا يُسمح للتطبيق بالحفظ في المعرض. اسمح له من الإعدادات.',
  },
});
