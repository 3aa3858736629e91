import type { Panel } from '../panel.ts';

export const guardPanel: Panel = {
  shortcuts: [],
  cards: [],
  tasks: { menu: [] },
};
