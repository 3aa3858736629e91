import Tv from 'lucide-react-native/icons/tv';
import type { Link } from '../../navigation/links.ts';

export const programsLink: Link = {
  label: { en: 'Programs', ar: 'البرامج' },
  icon: Tv,
  open: (navigation) => navigation.navigate('Programs'),
};
