import { clientsLink } from '../../features/clients/links.ts';
import { departmentsLink, settingsLink } from '../../features/company/links.ts';
import { OverdueEpisodes } from '../../features/episodes/homeCards.tsx';
import { episodesLink } from '../../features/episodes/links.ts';
import { ProductionCard } from '../../features/episodes/ProductionCard.tsx';
import { peopleLink } from '../../features/people/links.ts';
import type { Panel } from '../panel.ts';

export const managementPanel: Panel = {
  lead: ProductionCard,
  shortcuts: [peopleLink, episodesLink, clientsLink, settingsLink],
  cards: [OverdueEpisodes],
  tasks: {
    menu: [
      { title: { en: 'The company', ar: 'الشركة' }, links: [peopleLink, departmentsLink, settingsLink] },
      { title: { en: 'Production', ar: 'الإنتاج' }, links: [episodesLink, clientsLink] },
    ],
  },
};
