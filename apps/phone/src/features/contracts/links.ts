import type { MoneyNoticeKind } from '@studio/domain/contracts/contract';
import Signature from 'lucide-react-native/icons/signature';
import type { Link, OpenRecord } from '../../navigation/links.ts';
import { openPayment } from '../payments/links.ts';
import { openReceipt } from '../receipts/links.ts';

export const newContractLink: Link = {
  label: { en: 'New contract', ar: 'عقد جديد' },
  icon: Signature,
  open: (navigation) => navigation.navigate('ContractForm', {}),
};

export const openContract: OpenRecord = (navigation, contractId) =>
  navigation.navigate('Contract', { contractId });

export const moneyNoticeTargets: Record<MoneyNoticeKind, OpenRecord> = {
  contract_signed: openContract,
  contract_voided: openContract,
  receipt_issued: openReceipt,
  payment_paid: openPayment,
  payment_failed: openPayment,
  payment_needs_review: openPayment,
  subscription_ending: (navigation, clientId) => navigation.navigate('Subscription', { clientId }),
};
