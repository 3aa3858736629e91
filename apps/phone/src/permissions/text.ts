import { defineText } from '../language/defineText.ts';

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
});
