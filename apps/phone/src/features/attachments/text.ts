import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  addImages: { en: 'Add images', ar: 'إضافة صور' },
  takePhoto: { en: 'Take a photo', ar: 'التقاط صورة' },
  removeImage: { en: 'Remove image {{number}}', ar: 'حذف الصورة {{number}}' },
  imageLimit: { en: 'Up to {{limit}} images', ar: 'حتى {{limit}} صور' },
  recording: { en: 'Recording', ar: 'جارٍ التسجيل' },
  cancelRecording: { en: 'Cancel the recording', ar: 'إلغاء التسجيل' },
  recordingFailed: { en: 'Could not record. Try again.', ar: 'تعذّر التسجيل. حاول مجدداً.' },
  voiceMessage: { en: 'Voice message', ar: 'رسالة صوتية' },
  play: { en: 'Play the voice message', ar: 'تشغيل الرسالة الصوتية' },
  pause: { en: 'Pause', ar: 'إيقاف مؤقت' },
  playbackFailed: {
    en: 'Could not play this. Check your connection.',
    ar: 'تعذّر التشغيل. تحقق من اتصالك.',
  },
});
