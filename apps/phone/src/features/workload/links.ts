import Film from 'lucide-react-native/icons/film';
import type { Link } from '../../navigation/links.ts';

export const workloadLink: Link = {
  label: { en: 'Editing workload', ar: 'إنجاز المونتاج' },
  icon: Film,
  open: (navigation) => navigation.navigate('Workload'),
};
