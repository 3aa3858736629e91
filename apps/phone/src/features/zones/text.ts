import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  add: { en: 'Add a zone', ar: 'إضافة موقع' },
  emptyHint: {
    en: 'Staff check in inside a zone. The first one you add sets the hours of everyone who has no other.',
    ar: 'يسجّل الموظفون حضورهم داخل الموقع. أول موقع تضيفه يحدد دوام كل من ليس له موقع آخر.',
  },
  within: { en: 'within {{metres}} m', ar: 'ضمن {{metres}} متر' },
  name: { en: 'Name', ar: 'الاسم' },
  centre: { en: 'Centre', ar: 'مركز الموقع' },
  radius: { en: 'Radius in metres', ar: 'نصف القطر بالأمتار' },
  radiusHint: {
    en: 'Indoors a phone can be 50 m off, so leave room.',
    ar: 'قد يخطئ الهاتف بنحو 50 متراً داخل المباني، فاترك هامشاً.',
  },
  shiftStart: { en: 'Shift starts', ar: 'بداية الدوام' },
  shiftEnd: { en: 'Shift ends', ar: 'نهاية الدوام' },
  shiftHint: {
    en: 'Days already recorded keep their own hours.',
    ar: 'الأيام المسجّلة سابقاً تحتفظ بساعاتها.',
  },
});
