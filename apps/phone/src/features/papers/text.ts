import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  print: { en: 'Print', ar: 'طباعة' },
  share: { en: 'Share', ar: 'مشاركة' },
  signHere: { en: 'Sign here with a finger', ar: 'وقّع هنا بإصبعك' },
  clearSignature: { en: 'Clear the signature', ar: 'مسح التوقيع' },
  noLetterhead: {
    en: 'This cannot be saved until management adds the company’s name and stamp, under Company settings.',
    ar: 'لا يمكن الحفظ حتى تضيف الإدارة اسم الشركة وختمها من «إعدادات الشركة».',
  },
});
