import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  todaysGuests: { en: "Today's guests", ar: 'ضيوف اليوم' },
  noGuests: { en: 'No guest is expected', ar: 'لا ضيوف متوقعين' },
  emptyHint: {
    en: 'Confirmed shoots at the studio and visitors at the gate appear here by themselves.',
    ar: 'تظهر هنا تلقائياً مواعيد التصوير المؤكدة في الاستوديو وزوار البوابة.',
  },
  appointment: { en: 'Shoot', ar: 'تصوير' },
  visitor: { en: 'Visitor', ar: 'زائر' },
  party: {
    en: { one: '1 person', other: '{{count}} people' },
    ar: {
      one: 'شخص واحد',
      two: 'شخصان',
      few: '{{count}} أشخاص',
      many: '{{count}} شخصاً',
      other: '{{count}} شخص',
    },
  },
  hostedBy: { en: 'With {{name}}', ar: 'مع {{name}}' },
  expected: { en: 'Expected', ar: 'متوقع' },
  served: { en: 'Served', ar: 'تمت الضيافة' },
  markServed: { en: 'Mark as served', ar: 'تأكيد الضيافة' },
  markExpected: { en: 'Mark as expected again', ar: 'التراجع عن تأكيد الضيافة' },
  addGuest: { en: 'Add a guest', ar: 'إضافة ضيف' },
  editGuest: { en: 'Edit the guest', ar: 'تعديل بيانات الضيف' },
  name: { en: 'Name', ar: 'الاسم' },
  time: { en: 'Time', ar: 'الوقت' },
  partySize: { en: 'Party size', ar: 'عدد الأشخاص' },
  host: { en: 'Host', ar: 'المضيف' },
  refreshments: { en: 'Refreshments', ar: 'الضيافة المطلوبة' },
  remove: { en: 'Take off the list', ar: 'إزالة من القائمة' },
  removeTitle: { en: 'Take this guest off the list?', ar: 'هل تزيل هذا الضيف من القائمة؟' },
});
