import { DesignTaskList } from '../../features/designTasks/DesignTaskList.tsx';
import { DesignsDueLater, DesignsDueToday, ReturnedDesigns } from '../../features/designTasks/homeCards.tsx';
import type { Panel } from '../panel.ts';

export const designerPanel: Panel = {
  lead: DesignsDueToday,
  shortcuts: [],
  cards: [ReturnedDesigns, DesignsDueLater],
  tasks: { list: DesignTaskList, links: [] },
};
