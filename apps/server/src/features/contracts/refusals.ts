import { defineRefusals } from '../../http/refusals.ts';

export const refusal = defineRefusals({
  company_not_set_up: {
    en: 'Contracts and receipts carry the company’s name and stamp. Management adds them, under Company settings.',
    ar: 'تحمل العقود والوصولات اسم الشركة وختمها. تضيفهما الإدارة من «إعدادات الشركة».',
  },
  paid_before_too_large: {
    field: 'paidBefore',
    en: 'This is more than the contract’s amount.',
    ar: 'هذا أكثر من مبلغ العقد.',
  },
  posts_before_too_many: {
    field: 'postsBefore',
    en: 'This is more than the contract’s posts.',
    ar: 'هذا أكثر من عدد منشورات العقد.',
  },
  contract_void: { en: 'This contract has been voided.', ar: 'هذا العقد ملغى.' },
  replacement_needed: {
    en: 'Money has been paid on this contract, or is being paid, so it needs a replacement to move to.',
    ar: 'على هذا العقد مبالغ مدفوعة أو قيد الدفع، فلا بد من عقد بديل تُنقل إليه.',
  },
  no_contract: {
    en: 'There is no contract yet. Operations signs one with the client first.',
    ar: 'لا يوجد عقد بعد. يوقّعه قسم العمليات مع العميل أولاً.',
  },
  nothing_owed: { en: 'Nothing remains to be paid.', ar: 'لا يوجد مبلغ متبقٍ.' },
  not_latest_contract: { en: 'Only the latest contract can be renewed.', ar: 'لا يُجدَّد إلا العقد الأخير.' },
});
