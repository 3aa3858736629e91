import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';
import type { Link } from '../../navigation/links.ts';

export const dollarRatesLink: Link = {
  label: { en: 'Dollar rates', ar: 'أسعار الدولار' },
  icon: CircleDollarSign,
  open: (navigation) => navigation.navigate('DollarRates'),
};
