import { HAS_MONEY_HISTORY } from '@studio/domain/clients/endpoints';
import { defineRefusals } from '../../http/refusals.ts';

export const refusal = defineRefusals({
  [HAS_MONEY_HISTORY]: {
    en: 'A client who has had a contract, a receipt or a payment cannot be deleted.',
    ar: 'لا يمكن حذف عميل له عقد أو وصل أو دفعة.',
  },
  has_work: {
    en: "Delete the client's episodes and design tasks first.",
    ar: 'احذف حلقات العميل ومهام التصميم الخاصة به أولاً.',
  },
  has_appointment: {
    en: "Cancel the client's coming appointments first.",
    ar: 'ألغِ مواعيد العميل القادمة أولاً.',
  },
  has_login: {
    en: 'This client has a login, so only management can delete them.',
    ar: 'لهذا العميل حساب دخول، فلا يحذفه إلا الإدارة.',
  },
  client_in_trash: {
    en: 'Its client is in the trash too. Restore the client first.',
    ar: 'عميلها في سلة المحذوفات أيضاً. استعد العميل أولاً.',
  },
});
