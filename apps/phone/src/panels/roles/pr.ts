import { hospitalityLink } from '../../features/hospitality/links.ts';
import { TodaysGuestsCard } from '../../features/hospitality/TodaysGuestsCard.tsx';
import { LastPriceFileCard } from '../../features/programs/LastPriceFileCard.tsx';
import { programsLink, uploadPricesLink } from '../../features/programs/links.ts';
import { visitorsLink } from '../../features/visitors/links.ts';
import type { Panel } from '../panel.ts';

export const prPanel: Panel = {
  lead: TodaysGuestsCard,
  shortcuts: [hospitalityLink, visitorsLink, programsLink, uploadPricesLink],
  cards: [LastPriceFileCard],
  tasks: {
    menu: [
      {
        title: { en: 'Public relations', ar: 'العلاقات العامة' },
        links: [programsLink, hospitalityLink, visitorsLink],
      },
    ],
  },
};
