import BadgeCheck from 'lucide-react-native/icons/badge-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Wallet from 'lucide-react-native/icons/wallet';
import type { Link } from '../../navigation/links.ts';

export const subscribersLink: Link = {
  label: { en: 'Subscribers', ar: 'المشتركون' },
  icon: BadgeCheck,
  open: (navigation) => navigation.navigate('Subscribers', {}),
};

export const renewalsLink: Link = {
  label: { en: 'Renewals', ar: 'التجديدات' },
  icon: RefreshCw,
  open: (navigation) => navigation.navigate('Subscribers', { filter: 'expiring' }),
};

export const debtsLink: Link = {
  label: { en: 'Debts', ar: 'الديون' },
  icon: Wallet,
  open: (navigation) => navigation.navigate('Subscribers', { filter: 'in_debt' }),
};

export const myContractLink: Link = {
  label: { en: 'My contract', ar: 'عقدي' },
  icon: ScrollText,
  open: (navigation) => navigation.navigate('Subscription', {}),
};
