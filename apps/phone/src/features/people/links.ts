import Users from 'lucide-react-native/icons/users';
import type { Link } from '../../navigation/links.ts';

export const peopleLink: Link = {
  label: { en: 'People', ar: 'المستخدمون' },
  icon: Users,
  open: (navigation) => navigation.navigate('People'),
};
