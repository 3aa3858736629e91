import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  contract: { en: 'Contract', ar: 'العقد' },
  contracts: { en: 'Contracts', ar: 'العقود' },
  earlierContracts: { en: 'Earlier contracts', ar: 'العقود السابقة' },
  noContract: { en: 'No contract', ar: 'بلا عقد' },
  signedContract: { en: 'Signed contract', ar: 'العقد الموقّع' },
  signed: { en: 'Signed', ar: 'موقّع' },
  void: { en: 'Void', ar: 'ملغى' },
  date: { en: 'Date', ar: 'التاريخ' },
  endsOn: { en: 'Ends', ar: 'ينتهي في' },
  amount: { en: 'Amount', ar: 'المبلغ' },
  remaining: { en: 'Remaining', ar: 'المتبقي' },
  inCredit: { en: 'In credit', ar: 'رصيد دائن' },
  posts: { en: 'Posts', ar: 'المنشورات' },
  postsDone: { en: '{{done}} of {{required}}', ar: '{{done}} من {{required}}' },

  startDay: { en: 'Starts', ar: 'تاريخ البدء' },
  months: { en: 'Term in months', ar: 'المدة بالأشهر' },
  postCount: { en: 'Number of posts', ar: 'عدد المنشورات' },
  lastDay: { en: 'The last day will be {{day}}.', ar: 'آخر يوم في العقد {{day}}.' },
  terms: { en: 'Terms', ar: 'الشروط' },
  underWay: { en: 'This contract is already under way', ar: 'هذا العقد جارٍ من قبل' },
  paidBefore: { en: 'Paid so far', ar: 'المدفوع حتى الآن' },
  paidBeforeHint: {
    en: 'In the contract’s currency, without a receipt here. It earns no commission.',
    ar: 'بعملة العقد، وليس له وصل في التطبيق. لا تُحتسب عليه عمولة.',
  },
  postsBefore: { en: 'Posted so far', ar: 'المنشور حتى الآن' },
  clientSignature: { en: 'Client’s signature', ar: 'توقيع العميل' },
  finalOnceSigned: { en: 'A saved contract cannot be edited.', ar: 'لا يمكن تعديل العقد بعد حفظه.' },

  replace: { en: 'Replace with a corrected contract', ar: 'استبداله بعقد مصحّح' },
  replacing: {
    en: 'Saving voids {{number}}. Its payments and episodes move to this contract.',
    ar: 'بالحفظ يُلغى العقد {{number}}، وتُنقل دفعاته وحلقاته إلى هذا العقد.',
  },
  voidContract: { en: 'Void the contract', ar: 'إلغاء العقد' },
  voidHint: { en: 'This cannot be undone.', ar: 'لا يمكن التراجع عن الإلغاء.' },
  voidReason: { en: 'Reason for voiding', ar: 'سبب الإلغاء' },
  moveTo: { en: 'Move its payments and episodes to', ar: 'نقل دفعاته وحلقاته إلى' },
  openReplacement: { en: 'Open its replacement', ar: 'فتح العقد البديل' },

  statement: { en: 'Statement', ar: 'كشف الحساب' },
  paid_before: { en: 'Paid earlier', ar: 'مدفوع سابقاً' },
  renewal: { en: 'Renewal', ar: 'تجديد' },
  receipt: { en: 'Receipt', ar: 'وصل قبض' },
  payment: { en: 'Card payment', ar: 'دفعة بالبطاقة' },
  exchange: { en: '{{paid}} at {{rate}}', ar: '{{paid}} بسعر {{rate}}' },
  promotionApart: {
    en: 'Promotion money is kept apart from this balance.',
    ar: 'مبالغ الترويج لا تدخل في هذا الحساب.',
  },
  needsReplacement: {
    en: 'Money was paid on it, so replace it with a corrected contract instead.',
    ar: 'عليه مبالغ مدفوعة، فاستبدله بعقد مصحّح بدل إلغائه.',
  },
});
