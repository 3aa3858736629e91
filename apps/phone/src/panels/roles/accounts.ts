import type { Panel } from '../panel.ts';

export const accountsPanel: Panel = {
  shortcuts: [],
  cards: [],
  tasks: { menu: [] },
};
