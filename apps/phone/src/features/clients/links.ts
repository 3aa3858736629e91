import Store from 'lucide-react-native/icons/store';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { Link } from '../../navigation/links.ts';

export const clientsLink: Link = {
  label: { en: 'Clients', ar: 'العملاء' },
  icon: Store,
  open: (navigation) => navigation.navigate('Clients'),
};

export const newClientLink: Link = {
  label: { en: 'New client', ar: 'عميل جديد' },
  icon: UserPlus,
  open: (navigation) => navigation.navigate('ClientForm', {}),
};
