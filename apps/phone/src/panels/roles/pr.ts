import type { Panel } from '../panel.ts';

export const prPanel: Panel = {
  shortcuts: [],
  cards: [],
  tasks: { menu: [] },
};
