import { MyEpisodeQueue } from '../../features/episodes/EpisodeList.tsx';
import { EpisodesInProgress, NextEpisodeCard } from '../../features/episodes/homeCards.tsx';
import { PromotionMoneyCard } from '../../features/subscribers/moneyCards.tsx';
import type { Panel } from '../panel.ts';

export const publisherPanel: Panel = {
  lead: NextEpisodeCard,
  shortcuts: [],
  cards: [PromotionMoneyCard, EpisodesInProgress],
  tasks: { list: MyEpisodeQueue, links: [] },
};
