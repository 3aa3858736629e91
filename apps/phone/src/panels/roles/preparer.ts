import { UnreadPreparationChats } from '../../features/chat/UnreadPreparationChats.tsx';
import { MyEpisodeQueue } from '../../features/episodes/EpisodeList.tsx';
import { EpisodesInProgress, NextEpisodeCard } from '../../features/episodes/homeCards.tsx';
import type { Panel } from '../panel.ts';

export const preparerPanel: Panel = {
  lead: NextEpisodeCard,
  shortcuts: [],
  cards: [UnreadPreparationChats, EpisodesInProgress],
  tasks: { list: MyEpisodeQueue, links: [] },
};
