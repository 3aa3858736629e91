import CreditCard from 'lucide-react-native/icons/credit-card';
import type { Link } from '../../navigation/links.ts';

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
