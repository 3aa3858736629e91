import type { PayNoticeKind } from '@studio/domain/payroll/payslip';
import Banknote from 'lucide-react-native/icons/banknote';
import Coins from 'lucide-react-native/icons/coins';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Wallet from 'lucide-react-native/icons/wallet';
import type { Link, OpenRecord } from '../../navigation/links.ts';

export const salaryCardLink: Link = {
  label: { en: 'Salary card', ar: 'بطاقة الراتب' },
  icon: Wallet,
  open: (navigation) => navigation.navigate('SalaryCard', {}),
};

export const payrollLink: Link = {
  label: { en: 'Payroll', ar: 'كشف الرواتب' },
  icon: Banknote,
  open: (navigation) => navigation.navigate('Payroll', {}),
};

export const salariesLink: Link = {
  label: { en: 'Salaries', ar: 'الرواتب الأساسية' },
  icon: Coins,
  open: (navigation) => navigation.navigate('Salaries'),
};

export const disputesLink: Link = {
  label: { en: 'Disputes', ar: 'الاعتراضات' },
  icon: MessageSquareWarning,
  open: (navigation) => navigation.navigate('Disputes'),
};

const openCard: OpenRecord = (navigation, refId) => navigation.navigate('SalaryCard', { refId });

export const payNoticeTargets: Record<PayNoticeKind, OpenRecord> = {
  bonus: openCard,
  deduction: openCard,
  payslip_issued: openCard,
  payslip_paid: openCard,
  payslip_held: openCard,
  heavy_deductions: openCard,
  dispute: openCard,
  dispute_answered: openCard,
};
