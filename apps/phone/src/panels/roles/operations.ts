import { clientsLink } from '../../features/clients/links.ts';
import { newContractLink } from '../../features/contracts/links.ts';
import { OverdueEpisodes } from '../../features/episodes/homeCards.tsx';
import { episodesLink, newEpisodeLink } from '../../features/episodes/links.ts';
import { ProductionCard } from '../../features/episodes/ProductionCard.tsx';
import { openQuestionsLink, questionTemplatesLink } from '../../features/quickQuestions/links.ts';
import { receiptsLink } from '../../features/receipts/links.ts';
import { ExpiringSubscribers } from '../../features/subscribers/homeCards.tsx';
import { subscribersLink } from '../../features/subscribers/links.ts';
import { workloadLink } from '../../features/workload/links.ts';
import type { Panel } from '../panel.ts';

export const operationsPanel: Panel = {
  lead: ProductionCard,
  shortcuts: [newEpisodeLink, episodesLink, newContractLink, clientsLink],
  cards: [OverdueEpisodes, ExpiringSubscribers],
  tasks: {
    menu: [
      { title: { en: 'Production', ar: 'الإنتاج' }, links: [episodesLink, workloadLink] },
      { title: { en: 'Clients', ar: 'العملاء' }, links: [clientsLink, subscribersLink, receiptsLink] },
      { title: { en: 'Messages', ar: 'الرسائل' }, links: [openQuestionsLink, questionTemplatesLink] },
    ],
  },
};
