import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  searchHint: { en: 'Name or phone number', ar: 'الاسم أو رقم الهاتف' },
  editClient: { en: 'Edit client', ar: 'تعديل العميل' },
  name: { en: 'Name', ar: 'الاسم' },
  phone: { en: 'Phone', ar: 'الهاتف' },
  email: { en: 'Email', ar: 'البريد الإلكتروني' },
  salesperson: { en: 'Salesperson', ar: 'مسؤول المبيعات' },
  call: { en: 'Call', ar: 'اتصال' },
  deleteClient: { en: 'Delete client', ar: 'حذف العميل' },
  deleteClientHint: {
    en: 'Their login stops working. A client who has ever had a contract cannot be deleted.',
    ar: 'سيتوقف حساب دخوله. لا يمكن حذف عميل سبق أن وقّع عقداً.',
  },
  emptyHint: {
    en: 'A client is added here, or made from a lead in the sales inbox.',
    ar: 'يُضاف العميل من هنا، أو يُحوَّل من عميل محتمل في رسائل المبيعات.',
  },
  client: { en: 'Client', ar: 'العميل' },
  noClients: { en: 'Add the client first, under Clients.', ar: 'أضف العميل أولاً من قائمة العملاء.' },
});
