import CreditCard from 'lucide-react-native/icons/credit-card';
import type { Link, OpenRecord } from '../../navigation/links.ts';

export const payLink: Link = {
  label: { en: 'Pay', ar: 'الدفع' },
  icon: CreditCard,
  open: (navigation) => navigation.navigate('Pay'),
};

export const paymentsLink: Link = {
  label: { en: 'Card payments', ar: 'دفعات البطاقة' },
  icon: CreditCard,
  open: (navigation) => navigation.navigate('Payments'),
};

export const openPayment: OpenRecord = (navigation, paymentId) =>
  navigation.navigate('Payment', { paymentId });
