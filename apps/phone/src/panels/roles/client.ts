import { EpisodeList } from '../../features/episodes/EpisodeList.tsx';
import { EpisodesInProgress } from '../../features/episodes/homeCards.tsx';
import type { Panel } from '../panel.ts';

export const clientPanel: Panel = {
  shortcuts: [],
  cards: [EpisodesInProgress],
  tasks: { list: EpisodeList, links: [] },
};
