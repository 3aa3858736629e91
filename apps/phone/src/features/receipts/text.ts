import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  receipt: { en: 'Receipt', ar: 'وصل قبض' },
  cardPayment: { en: 'Card payment', ar: 'دفعة بالبطاقة' },
  searchHint: { en: 'Client or receipt number', ar: 'العميل أو رقم الوصل' },
  emptyHint: {
    en: 'Receipts and card payments are listed here.',
    ar: 'تظهر هنا الوصولات والدفعات بالبطاقة.',
  },
  purpose: { en: 'For', ar: 'وذلك عن' },
  contract: { en: 'Contract', ar: 'العقد' },
  amount: { en: 'Amount', ar: 'المبلغ' },
  inFull: { en: 'In full: {{amount}}', ar: 'كاملاً: {{amount}}' },
  nothingOwed: { en: 'This client has nothing left to pay.', ar: 'لا يوجد مبلغ متبقٍ على هذا العميل.' },
  noContract: {
    en: 'This client has no contract yet. Operations signs one first.',
    ar: 'ليس لهذا العميل عقد بعد. يوقّعه قسم العمليات أولاً.',
  },
  noRate: {
    en: 'A receipt needs the sales department’s dollar rate. Accounts sets it.',
    ar: 'يحتاج الوصل إلى سعر الدولار لقسم المبيعات. تحدده الحسابات.',
  },
  method: { en: 'Paid by', ar: 'طريقة الدفع' },
  replaces: { en: 'In place of a deleted receipt', ar: 'بدل وصل محذوف' },
  replacesHint: {
    en: 'It then keeps that receipt’s day of payment.',
    ar: 'يحتفظ حينها بتاريخ الدفع في ذلك الوصل.',
  },
  clientSignature: { en: 'Client’s signature', ar: 'توقيع العميل' },
  issuerSignature: { en: 'Salesperson’s signature', ar: 'توقيع مسؤول المبيعات' },
  needsBoth: { en: 'Both signatures are missing.', ar: 'ينقص التوقيعان.' },
  needsClient: { en: 'The client’s signature is missing.', ar: 'ينقص توقيع العميل.' },
  needsIssuer: { en: 'The salesperson’s signature is missing.', ar: 'ينقص توقيع مسؤول المبيعات.' },
  issue: { en: 'Issue the receipt', ar: 'إصدار الوصل' },
  delete: { en: 'Delete the receipt', ar: 'حذف الوصل' },
  deleteConsequence: {
    en: 'Its money stops counting, and a renewal that it bought is undone. Sales can issue another in its place.',
    ar: 'لن يُحتسب مبلغه، ويُلغى التجديد الذي دُفع به. يمكن للمبيعات إصدار وصل بدلاً منه.',
  },
});
