import type { Named } from '@studio/domain/api/fields';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { Link, OpenRecord } from '../../navigation/links.ts';

export const receiptsLink: Link = {
  label: { en: 'Receipts', ar: 'الوصولات' },
  icon: ReceiptText,
  open: (navigation) => navigation.navigate('Receipts', {}),
};

export const myReceiptsLink: Link = { ...receiptsLink, label: { en: 'My receipts', ar: 'وصولاتي' } };

export function receiptsOfClientLink(client: Named): Link {
  return { ...receiptsLink, open: (navigation) => navigation.navigate('Receipts', { client }) };
}

export const newReceiptLink: Link = {
  label: { en: 'New receipt', ar: 'وصل جديد' },
  icon: HandCoins,
  open: (navigation) => navigation.navigate('ReceiptForm', {}),
};

export const openReceipt: OpenRecord = (navigation, receiptId) =>
  navigation.navigate('Receipt', { receiptId });
