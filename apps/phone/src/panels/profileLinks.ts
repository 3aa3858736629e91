import KeyRound from 'lucide-react-native/icons/key-round';
import type { Link } from '../navigation/links.ts';

const passwordLink: Link = {
  label: { en: 'Change password', ar: 'تغيير كلمة المرور' },
  icon: KeyRound,
  open: (navigation) => navigation.navigate('ChangePassword'),
};

export const CLIENT_PROFILE_LINKS: Link[] = [passwordLink];

export const STAFF_PROFILE_LINKS: Link[] = [passwordLink];
