import { AttendanceTodayCard, ToSettleCard } from '../../features/attendance/homeCards.tsx';
import { attendanceLink, overtimeLink, settleLink } from '../../features/attendance/links.ts';
import { holidaysLink } from '../../features/holidays/links.ts';
import { protocolTasksLink } from '../../features/protocolTasks/links.ts';
import { reportLinks, reportsLink } from '../../features/reports/links.ts';
import { requestsLink } from '../../features/requests/links.ts';
import { zonesLink } from '../../features/zones/links.ts';
import type { Panel } from '../panel.ts';

export const hrPanel: Panel = {
  lead: AttendanceTodayCard,
  shortcuts: [attendanceLink, requestsLink, protocolTasksLink, holidaysLink],
  cards: [ToSettleCard],
  tasks: {
    menu: [
      {
        title: { en: 'Day to day', ar: 'المتابعة اليومية' },
        links: [attendanceLink, settleLink, overtimeLink, requestsLink, protocolTasksLink],
      },
      { title: { en: 'Working hours', ar: 'أوقات الدوام' }, links: [zonesLink, holidaysLink] },
      { title: reportsLink.label, links: [reportLinks.attendance] },
    ],
  },
};
