import {
  agendaLink,
  appointmentsLink,
  bookingRequestsLink,
  bookingSettingsLink,
  postponementBoardLink,
} from '../../features/appointments/links.ts';
import { attendanceLink, settleLink } from '../../features/attendance/links.ts';
import { clientsLink } from '../../features/clients/links.ts';
import { departmentsLink, settingsLink } from '../../features/company/links.ts';
import { designTasksLink } from '../../features/designTasks/links.ts';
import { dollarRatesLink } from '../../features/dollarRates/links.ts';
import { staffPolicyLink } from '../../features/employment/links.ts';
import { OverdueEpisodes } from '../../features/episodes/homeCards.tsx';
import { episodesLink } from '../../features/episodes/links.ts';
import { ProductionCard } from '../../features/episodes/ProductionCard.tsx';
import { expensesLink } from '../../features/expenses/links.ts';
import { TotalExpensesCard } from '../../features/expenses/TotalExpensesCard.tsx';
import { holidaysLink } from '../../features/holidays/links.ts';
import { hospitalityLink } from '../../features/hospitality/links.ts';
import { TodaysGuestsCard } from '../../features/hospitality/TodaysGuestsCard.tsx';
import { privateNotesLink } from '../../features/notes/links.ts';
import { paymentsLink } from '../../features/payments/links.ts';
import { disputesLink, payrollLink, salariesLink } from '../../features/payroll/links.ts';
import { peopleLink } from '../../features/people/links.ts';
import { openQuestionsLink, questionTemplatesLink } from '../../features/quickQuestions/links.ts';
import { receiptsLink } from '../../features/receipts/links.ts';
import { DecisionsWaiting } from '../../features/requests/DecisionsWaiting.tsx';
import { advancesLink, assistantPanelLink } from '../../features/requests/links.ts';
import { ResponseTimesCard } from '../../features/salesInbox/homeCards.tsx';
import { monitoringLink, salesInboxLink, salesReminderLink } from '../../features/salesInbox/links.ts';
import { debtsLink, subscribersLink } from '../../features/subscribers/links.ts';
import { IncomeCard } from '../../features/subscribers/moneyCards.tsx';
import { targetsLink } from '../../features/targets/links.ts';
import { trashLink } from '../../features/trash/links.ts';
import { visitorsLink } from '../../features/visitors/links.ts';
import { workloadLink } from '../../features/workload/links.ts';
import { zonesLink } from '../../features/zones/links.ts';
import type { Panel } from '../panel.ts';

export const managementPanel: Panel = {
  lead: ProductionCard,
  shortcuts: [peopleLink, episodesLink, clientsLink, settingsLink],
  cards: [
    DecisionsWaiting,
    IncomeCard,
    TotalExpensesCard,
    OverdueEpisodes,
    ResponseTimesCard,
    TodaysGuestsCard,
  ],
  tasks: {
    menu: [
      {
        title: { en: 'Staff', ar: 'شؤون الموظفين' },
        links: [assistantPanelLink, attendanceLink, settleLink, zonesLink, holidaysLink, staffPolicyLink],
      },
      {
        title: { en: 'The company', ar: 'الشركة' },
        links: [peopleLink, departmentsLink, settingsLink, trashLink],
      },
      {
        title: { en: 'Production', ar: 'الإنتاج' },
        links: [episodesLink, clientsLink, workloadLink, designTasksLink, targetsLink, privateNotesLink],
      },
      {
        title: { en: 'Bookings', ar: 'الحجوزات' },
        links: [
          bookingRequestsLink,
          postponementBoardLink,
          agendaLink,
          appointmentsLink,
          bookingSettingsLink,
        ],
      },
      { title: { en: 'Front office', ar: 'الاستقبال' }, links: [visitorsLink, hospitalityLink] },
      {
        title: { en: 'Client money', ar: 'حسابات العملاء' },
        links: [subscribersLink, debtsLink, receiptsLink, paymentsLink, dollarRatesLink],
      },
      {
        title: { en: 'Pay and expenses', ar: 'الرواتب والمصروفات' },
        links: [expensesLink, payrollLink, salariesLink, advancesLink, disputesLink],
      },
      {
        title: { en: 'Messages', ar: 'الرسائل' },
        links: [monitoringLink, salesInboxLink, salesReminderLink, openQuestionsLink, questionTemplatesLink],
      },
    ],
  },
};
