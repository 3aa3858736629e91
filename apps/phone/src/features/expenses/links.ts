import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { Link } from '../../navigation/links.ts';

export const expensesLink: Link = {
  label: { en: 'Expenses', ar: 'المصروفات' },
  icon: TrendingDown,
  open: (navigation) => navigation.navigate('Expenses'),
};
