import { episodesLink } from '../../features/episodes/links.ts';
import { ProductionCard } from '../../features/episodes/ProductionCard.tsx';
import type { Panel } from '../panel.ts';

export const marketingPanel: Panel = {
  lead: ProductionCard,
  shortcuts: [],
  cards: [],
  tasks: { menu: [{ title: { en: 'Production', ar: 'الإنتاج' }, links: [episodesLink] }] },
};
