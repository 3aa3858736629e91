import Network from 'lucide-react-native/icons/network';
import Settings from 'lucide-react-native/icons/settings';
import type { Link } from '../../navigation/links.ts';

export const departmentsLink: Link = {
  label: { en: 'Departments', ar: 'الأقسام' },
  icon: Network,
  open: (navigation) => navigation.navigate('Departments'),
};

export const settingsLink: Link = {
  label: { en: 'Company settings', ar: 'إعدادات الشركة' },
  icon: Settings,
  open: (navigation) => navigation.navigate('Settings'),
};
