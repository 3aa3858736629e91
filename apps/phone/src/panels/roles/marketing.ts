import { campaignsLink, newCampaignLink } from '../../features/campaigns/links.ts';
import { LiveCampaigns } from '../../features/campaigns/LiveCampaigns.tsx';
import { designTasksLink } from '../../features/designTasks/links.ts';
import { episodesLink } from '../../features/episodes/links.ts';
import { programsLink } from '../../features/programs/links.ts';
import { reportLinks, reportsLink } from '../../features/reports/links.ts';
import type { Panel } from '../panel.ts';

export const marketingPanel: Panel = {
  lead: LiveCampaigns,
  shortcuts: [newCampaignLink, reportLinks.sales, reportLinks.promotion, designTasksLink],
  cards: [],
  tasks: {
    menu: [
      {
        title: { en: 'Marketing', ar: 'التسويق' },
        links: [campaignsLink, programsLink, episodesLink, designTasksLink],
      },
      {
        title: reportsLink.label,
        links: [reportLinks.sales, reportLinks.promotion, reportLinks.production, reportLinks.subscribers],
      },
    ],
  },
};
