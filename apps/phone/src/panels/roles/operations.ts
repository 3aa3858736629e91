import { clientsLink, newClientLink } from '../../features/clients/links.ts';
import { OverdueEpisodes } from '../../features/episodes/homeCards.tsx';
import { episodesLink, newEpisodeLink } from '../../features/episodes/links.ts';
import { ProductionCard } from '../../features/episodes/ProductionCard.tsx';
import type { Panel } from '../panel.ts';

export const operationsPanel: Panel = {
  lead: ProductionCard,
  shortcuts: [newEpisodeLink, episodesLink, newClientLink, clientsLink],
  cards: [OverdueEpisodes],
  tasks: {
    menu: [{ title: { en: 'Production', ar: 'الإنتاج' }, links: [episodesLink, clientsLink] }],
  },
};
