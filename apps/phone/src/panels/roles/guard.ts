import { VisitorsInside } from '../../features/visitors/homeCards.tsx';
import { NewVisitorCard } from '../../features/visitors/NewVisitorCard.tsx';
import { VisitorList } from '../../features/visitors/VisitorList.tsx';
import type { Panel } from '../panel.ts';

export const guardPanel: Panel = {
  lead: NewVisitorCard,
  shortcuts: [],
  cards: [VisitorsInside],
  tasks: { list: VisitorList, links: [] },
};
