import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  payment: { en: 'Card payment', ar: 'دفعة بالبطاقة' },
  whatFor: { en: 'What is the payment for?', ar: 'ما الذي تريد دفعه؟' },
  howItWorks: {
    en: 'You pay by Mastercard on the gateway’s own secure page. The app never sees your card.',
    ar: 'تدفع ببطاقة ماستركارد في الصفحة الآمنة لبوابة الدفع، ولا يطّلع التطبيق على بطاقتك.',
  },
  noContract: { en: 'You can pay once your contract is signed.', ar: 'يمكنك الدفع بعد توقيع عقدك.' },
  anotherTerm: { en: 'Another term, with its posts', ar: 'مدة إضافية مع منشوراتها' },
  yourChoice: { en: 'You choose the amount', ar: 'أنت تحدد المبلغ' },
  amount: { en: 'Amount', ar: 'المبلغ' },
  atRate: { en: 'At {{rate}} dinars for $1', ar: 'بسعر {{rate}} دينار للدولار' },
  payByCard: { en: 'Pay by card', ar: 'الدفع بالبطاقة' },

  all: { en: 'All', ar: 'الكل' },
  pending: { en: 'Pending', ar: 'قيد الانتظار' },
  paid: { en: 'Paid', ar: 'مدفوعة' },
  failed: { en: 'Failed', ar: 'لم تتم' },
  inReview: { en: 'In review', ar: 'قيد المراجعة' },
  pendingHint: {
    en: 'The gateway has not confirmed this yet. You will be told when it does.',
    ar: 'لم تؤكد بوابة الدفع هذه الدفعة بعد. سنخبرك حين تؤكدها.',
  },
  paidHint: { en: 'The gateway has confirmed this payment.', ar: 'أكدت بوابة الدفع هذه الدفعة.' },
  failedHint: { en: 'The payment did not go through.', ar: 'لم تكتمل عملية الدفع.' },
  inReviewHint: {
    en: 'Accounts must review this at the gateway. It should not be paid again meanwhile.',
    ar: 'على الحسابات مراجعة هذه الدفعة في بوابة الدفع. لا حاجة إلى دفعها مرة أخرى.',
  },
  client: { en: 'Client', ar: 'العميل' },
  purpose: { en: 'For', ar: 'وذلك عن' },
  time: { en: 'Time', ar: 'الوقت' },
  reference: { en: 'Gateway reference', ar: 'رقم العملية' },
  checkAgain: { en: 'Check again', ar: 'تحقق مجدداً' },
  openCardPage: { en: 'Open the card page', ar: 'فتح صفحة الدفع' },
  waiting: { en: 'Waiting for the gateway', ar: 'بانتظار بوابة الدفع' },
  delete: { en: 'Delete a refunded payment', ar: 'حذف دفعة مستردّة' },
  deleteConsequence: {
    en: 'This returns no money: make the refund at the gateway first. The payment then stops counting here, and a renewal that it bought is undone.',
    ar: 'الحذف لا يعيد المال، فأعده من بوابة الدفع أولاً. لن تُحتسب الدفعة بعدها، ويُلغى التجديد الذي دُفع بها.',
  },
  emptyHint: {
    en: 'Card payments made in the app are listed here.',
    ar: 'تظهر هنا الدفعات التي تتم بالبطاقة من التطبيق.',
  },
  notSetUp: { en: 'Card payment is not set up yet', ar: 'الدفع بالبطاقة غير مفعّل بعد' },
  payInPerson: { en: 'Please pay the sales team in person.', ar: 'يرجى الدفع لدى قسم المبيعات.' },
});
