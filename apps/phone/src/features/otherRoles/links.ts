import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { Link } from '../../navigation/links.ts';

export const otherRolesLink: Link = {
  label: { en: 'Every role', ar: 'لوحات الأقسام' },
  icon: LayoutGrid,
  open: (navigation) => navigation.navigate('OtherRoles'),
};
