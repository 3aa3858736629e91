import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Gauge from 'lucide-react-native/icons/gauge';
import Inbox from 'lucide-react-native/icons/inbox';
import Timer from 'lucide-react-native/icons/timer';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { Link } from '../../navigation/links.ts';

export const salesInboxLink: Link = {
  label: { en: 'Sales inbox', ar: 'رسائل المبيعات' },
  icon: Inbox,
  open: (navigation) => navigation.navigate('SalesInbox', { filter: 'all' }),
};

export const followUpsLink: Link = {
  label: { en: 'Follow-ups', ar: 'المتابعات' },
  icon: AlarmClock,
  open: (navigation) => navigation.navigate('SalesInbox', { filter: 'followUps' }),
};

export const newLeadLink: Link = {
  label: { en: 'New lead', ar: 'عميل محتمل' },
  icon: UserPlus,
  open: (navigation) => navigation.navigate('LeadForm', {}),
};

export const monitoringLink: Link = {
  label: { en: 'Message monitoring', ar: 'متابعة الردود' },
  icon: Gauge,
  open: (navigation) => navigation.navigate('Monitoring'),
};

export const salesReminderLink: Link = {
  label: { en: 'Sales reminder', ar: 'تذكير المبيعات' },
  icon: Timer,
  open: (navigation) => navigation.navigate('SalesReminderSetting'),
};
