import AtSign from 'lucide-react-native/icons/at-sign';
import type { Link } from '../../navigation/links.ts';

/** For that client, or else for the one who is signed in. */
export function platformAccountsLink(clientId?: string): Link {
  return {
    label: { en: 'Platform accounts', ar: 'حسابات المنصات' },
    icon: AtSign,
    open: (navigation) => navigation.navigate('PlatformAccounts', { clientId }),
  };
}
