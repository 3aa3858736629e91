import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { Link } from '../../navigation/links.ts';

export const staffPolicyLink: Link = {
  label: { en: 'Attendance and pay rules', ar: 'قواعد الحضور والرواتب' },
  icon: SlidersHorizontal,
  open: (navigation) => navigation.navigate('StaffPolicy'),
};
