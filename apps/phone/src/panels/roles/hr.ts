import type { Panel } from '../panel.ts';

export const hrPanel: Panel = {
  shortcuts: [],
  cards: [],
  tasks: { menu: [] },
};
