import { campaignsLink } from '../../features/campaigns/links.ts';
import { LiveCampaigns } from '../../features/campaigns/LiveCampaigns.tsx';
import { designTasksLink } from '../../features/designTasks/links.ts';
import { episodesLink } from '../../features/episodes/links.ts';
import { programsLink } from '../../features/programs/links.ts';
import type { Panel } from '../panel.ts';

export const marketingPanel: Panel = {
  lead: LiveCampaigns,
  shortcuts: [],
  cards: [],
  tasks: {
    menu: [
      {
        title: { en: 'Marketing', ar: 'التسويق' },
        links: [campaignsLink, programsLink, episodesLink, designTasksLink],
      },
    ],
  },
};
