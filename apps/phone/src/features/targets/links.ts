import Target from 'lucide-react-native/icons/target';
import type { Link } from '../../navigation/links.ts';

export const targetsLink: Link = {
  label: { en: "Publishers' targets", ar: 'أهداف الناشرين' },
  icon: Target,
  open: (navigation) => navigation.navigate('Targets'),
};
