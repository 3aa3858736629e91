import { agendaLink, appointmentsLink } from '../../features/appointments/links.ts';
import { NextShootCard } from '../../features/appointments/NextShootCard.tsx';
import { MyEpisodeQueue } from '../../features/episodes/EpisodeList.tsx';
import { FilmingSchedule } from '../../features/episodes/homeCards.tsx';
import type { Panel } from '../panel.ts';

export const photographerPanel: Panel = {
  lead: NextShootCard,
  shortcuts: [],
  cards: [FilmingSchedule],
  tasks: { list: MyEpisodeQueue, links: [appointmentsLink, agendaLink] },
};
