import { TodaysShoots, WaitingBookings } from '../../features/appointments/homeCards.tsx';
import {
  agendaLink,
  appointmentsLink,
  bookingRequestsLink,
  postponementBoardLink,
} from '../../features/appointments/links.ts';
import { clientsLink } from '../../features/clients/links.ts';
import { newContractLink } from '../../features/contracts/links.ts';
import { designTasksLink } from '../../features/designTasks/links.ts';
import { OverdueEpisodes } from '../../features/episodes/homeCards.tsx';
import { episodesLink, newEpisodeLink } from '../../features/episodes/links.ts';
import { ProductionCard } from '../../features/episodes/ProductionCard.tsx';
import { hospitalityLink } from '../../features/hospitality/links.ts';
import { paymentsLink } from '../../features/payments/links.ts';
import { programsLink } from '../../features/programs/links.ts';
import { openQuestionsLink, questionTemplatesLink } from '../../features/quickQuestions/links.ts';
import { receiptsLink } from '../../features/receipts/links.ts';
import { clientJourneysLink, reportLinks, reportsLink } from '../../features/reports/links.ts';
import { ExpiringSubscribers } from '../../features/subscribers/homeCards.tsx';
import { subscribersLink } from '../../features/subscribers/links.ts';
import { targetsLink } from '../../features/targets/links.ts';
import { visitorsLink } from '../../features/visitors/links.ts';
import { workloadLink } from '../../features/workload/links.ts';
import type { Panel } from '../panel.ts';

export const operationsPanel: Panel = {
  lead: ProductionCard,
  shortcuts: [newEpisodeLink, episodesLink, newContractLink, clientsLink],
  cards: [WaitingBookings, TodaysShoots, OverdueEpisodes, ExpiringSubscribers],
  tasks: {
    menu: [
      {
        title: { en: 'Production', ar: 'الإنتاج' },
        links: [episodesLink, workloadLink, designTasksLink, targetsLink],
      },
      {
        title: { en: 'Bookings', ar: 'الحجوزات' },
        links: [bookingRequestsLink, postponementBoardLink, agendaLink, appointmentsLink],
      },
      {
        title: { en: 'Clients', ar: 'العملاء' },
        links: [clientsLink, subscribersLink, receiptsLink, paymentsLink, programsLink],
      },
      { title: { en: 'Messages', ar: 'الرسائل' }, links: [openQuestionsLink, questionTemplatesLink] },
      { title: { en: 'Front office', ar: 'الاستقبال' }, links: [visitorsLink, hospitalityLink] },
      {
        title: reportsLink.label,
        links: [reportLinks.production, reportLinks.subscribers, clientJourneysLink],
      },
    ],
  },
};
