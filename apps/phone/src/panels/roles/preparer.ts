import { UnpreparedShootsCard } from '../../features/appointments/UnpreparedShootsCard.tsx';
import { UnreadPreparationChats } from '../../features/chat/UnreadPreparationChats.tsx';
import { MyEpisodeQueue } from '../../features/episodes/EpisodeList.tsx';
import { EpisodesInProgress } from '../../features/episodes/homeCards.tsx';
import type { Panel } from '../panel.ts';

export const preparerPanel: Panel = {
  lead: UnpreparedShootsCard,
  shortcuts: [],
  cards: [UnreadPreparationChats, EpisodesInProgress],
  tasks: { list: MyEpisodeQueue, links: [] },
};
