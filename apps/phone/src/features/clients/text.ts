import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  searchHint: { en: 'Name or phone number', ar: 'الاسم أو رقم الهاتف' },
  editClient: { en: 'Edit client', ar: 'تعديل العميل' },
  name: { en: 'Name', ar: 'الاسم' },
  phone: { en: 'Phone', ar: 'الهاتف' },
  email: { en: 'Email', ar: 'البريد الإلكتروني' },
  salesperson: { en: 'Salesperson', ar: 'مسؤول المبيعات' },
  call: { en: 'Call', ar: 'اتصال' },
});
