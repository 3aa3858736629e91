import { defineRefusals } from '../../http/refusals.ts';

export const refusal = defineRefusals({
  not_the_sender: {
    status: 403,
    en: 'Only its sender can change or delete a message.',
    ar: 'لا يعدّل الرسالة أو يحذفها إلا مرسلها.',
  },
  not_editable: {
    en: 'Only a text message can be edited, and not once it has been deleted or emailed.',
    ar: 'يمكن تعديل الرسائل النصية فقط، ما لم تُحذف أو تُرسل بالبريد.',
  },
  not_a_colleague: {
    field: 'memberIds',
    en: 'Choose colleagues who still work here.',
    ar: 'اختر زملاء ما زالوا يعملون في الشركة.',
  },
});
