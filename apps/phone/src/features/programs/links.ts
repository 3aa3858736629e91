import Tv from 'lucide-react-native/icons/tv';
import Upload from 'lucide-react-native/icons/upload';
import type { Link } from '../../navigation/links.ts';

export const programsLink: Link = {
  label: { en: 'Programs', ar: 'البرامج' },
  icon: Tv,
  open: (navigation) => navigation.navigate('Programs'),
};

export const uploadPricesLink: Link = {
  label: { en: 'Upload prices', ar: 'رفع الأسعار' },
  icon: Upload,
  open: (navigation) => navigation.navigate('PriceFile', {}),
};
