import KeyRound from 'lucide-react-native/icons/key-round';
import { myAttendanceLink } from '../features/attendance/links.ts';
import { holidaysLink } from '../features/holidays/links.ts';
import { salaryCardLink } from '../features/payroll/links.ts';
import { platformAccountsLink } from '../features/platformAccounts/links.ts';
import { myProtocolTasksLink } from '../features/protocolTasks/links.ts';
import { myReceiptsLink } from '../features/receipts/links.ts';
import { myRequestsLink } from '../features/requests/links.ts';
import { myContractLink } from '../features/subscribers/links.ts';
import { zonesLink } from '../features/zones/links.ts';
import type { Link } from '../navigation/links.ts';

const passwordLink: Link = {
  label: { en: 'Change password', ar: 'تغيير كلمة المرور' },
  icon: KeyRound,
  open: (navigation) => navigation.navigate('ChangePassword'),
};

export const CLIENT_PROFILE_LINKS: Link[] = [
  myContractLink,
  myReceiptsLink,
  platformAccountsLink(),
  passwordLink,
];

export const STAFF_PROFILE_LINKS: Link[] = [
  salaryCardLink,
  myAttendanceLink,
  myRequestsLink,
  myProtocolTasksLink,
  zonesLink,
  holidaysLink,
  passwordLink,
];
