import { MyEpisodeQueue } from '../../features/episodes/EpisodeList.tsx';
import { EpisodesInProgress, NextEpisodeCard } from '../../features/episodes/homeCards.tsx';
import { UploadsCard } from '../../features/uploads/UploadsCard.tsx';
import { OpenEditRequests } from '../../features/videos/editRequests/OpenEditRequests.tsx';
import { workloadLink } from '../../features/workload/links.ts';
import { MyDayCard } from '../../features/workload/MyDayCard.tsx';
import type { Panel } from '../panel.ts';

export const editorPanel: Panel = {
  lead: NextEpisodeCard,
  shortcuts: [],
  cards: [UploadsCard, MyDayCard, OpenEditRequests, EpisodesInProgress],
  tasks: { list: MyEpisodeQueue, links: [workloadLink] },
};
