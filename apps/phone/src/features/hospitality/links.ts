import Coffee from 'lucide-react-native/icons/coffee';
import type { Link } from '../../navigation/links.ts';

export const hospitalityLink: Link = {
  label: { en: 'Hospitality', ar: 'الضيافة' },
  icon: Coffee,
  open: (navigation) => navigation.navigate('Hospitality'),
};
