import Trash from 'lucide-react-native/icons/trash';
import type { Link } from '../../navigation/links.ts';

export const trashLink: Link = {
  label: { en: 'Trash', ar: 'سلة المحذوفات' },
  icon: Trash,
  open: (navigation) => navigation.navigate('Trash', { bin: 'management' }),
};

export const accountsTrashLink: Link = {
  ...trashLink,
  open: (navigation) => navigation.navigate('Trash', { bin: 'accounts' }),
};
