import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  cameraDenied: {
    en: 'The camera is turned off for this app. Allow it in Settings to take photos.',
    ar: 'لا يملك التطبيق إذن الكاميرا. امنحه الإذن من الإعدادات لالتقاط الصور.',
  },
  locationDenied: {
    en: 'Location is turned off for this app. Allow it in Settings. It is read only when you tap.',
    ar: 'لا يملك التطبيق إذن الموقع. امنحه الإذن من الإعدادات، ولن يُحدَّد موقعك إلا عندما تضغط الزر.',
  },
  microphoneDenied: {
    en: 'The microphone is turned off for this app. Allow it in Settings to record.',
    ar: 'لا يملك التطبيق إذن الميكروفون. امنحه الإذن من الإعدادات للتسجيل.',
  },
  openSettings: { en: 'Open Settings', ar: 'فتح الإعدادات' },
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
