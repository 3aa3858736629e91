import { MyEpisodeQueue } from '../../features/episodes/EpisodeList.tsx';
import { EpisodesInProgress, NextEpisodeCard } from '../../features/episodes/homeCards.tsx';
import type { Panel } from '../panel.ts';

export const publisherPanel: Panel = {
  lead: NextEpisodeCard,
  shortcuts: [],
  cards: [EpisodesInProgress],
  tasks: { list: MyEpisodeQueue, links: [] },
};
