import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import type { Link } from '../../navigation/links.ts';

export const campaignsLink: Link = {
  label: { en: 'Campaigns', ar: 'الحملات' },
  icon: Megaphone,
  open: (navigation) => navigation.navigate('Campaigns'),
};

export const newCampaignLink: Link = {
  label: { en: 'New campaign', ar: 'حملة جديدة' },
  icon: Plus,
  open: (navigation) => navigation.navigate('CampaignForm', {}),
};
