import type { Panel } from '../panel.ts';

export const designerPanel: Panel = {
  shortcuts: [],
  cards: [],
  tasks: { menu: [] },
};
