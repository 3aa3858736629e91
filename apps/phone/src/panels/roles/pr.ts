import { LastPriceFileCard } from '../../features/programs/LastPriceFileCard.tsx';
import { programsLink } from '../../features/programs/links.ts';
import type { Panel } from '../panel.ts';

export const prPanel: Panel = {
  shortcuts: [],
  cards: [LastPriceFileCard],
  tasks: { menu: [{ title: { en: 'Public relations', ar: 'العلاقات العامة' }, links: [programsLink] }] },
};
