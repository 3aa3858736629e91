import type { Bilingual } from '@studio/domain/language/language';
import type { ReportName } from '@studio/domain/reports/endpoints';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartNoAxesGantt from 'lucide-react-native/icons/chart-no-axes-gantt';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Funnel from 'lucide-react-native/icons/funnel';
import Repeat from 'lucide-react-native/icons/repeat';
import Route from 'lucide-react-native/icons/route';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { Link } from '../../navigation/links.ts';

function linkTo(report: ReportName, icon: LucideIcon, label: Bilingual): Link {
  return { label, icon, open: (navigation) => navigation.navigate('Report', { report }) };
}

export const reportLinks: Record<ReportName, Link> = {
  production: linkTo('production', ChartNoAxesGantt, { en: 'Production report', ar: 'تقرير الإنتاج' }),
  subscribers: linkTo('subscribers', Repeat, { en: 'Subscribers report', ar: 'تقرير المشتركين' }),
  sales: linkTo('sales', Funnel, { en: 'Sales report', ar: 'تقرير المبيعات' }),
  promotion: linkTo('promotion', TrendingUp, { en: 'Promotion report', ar: 'تقرير الترويج' }),
  attendance: linkTo('attendance', UserCheck, { en: 'Attendance report', ar: 'تقرير الحضور' }),
  money: linkTo('money', ChartPie, { en: 'Money report', ar: 'التقرير المالي' }),
};

export const reportsLink: Link = {
  label: { en: 'Reports', ar: 'التقارير' },
  icon: ChartColumn,
  open: (navigation) => navigation.navigate('Reports'),
};

export const clientJourneysLink: Link = {
  label: { en: 'Client journey', ar: 'مسار العميل' },
  icon: Route,
  open: (navigation) => navigation.navigate('ClientJourneys'),
};

export function journeyOfClientLink(clientId: string): Link {
  return { ...clientJourneysLink, open: (navigation) => navigation.navigate('ClientJourney', { clientId }) };
}
