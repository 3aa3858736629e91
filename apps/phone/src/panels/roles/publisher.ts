import { designTasksLink } from '../../features/designTasks/links.ts';
import { MyEpisodeQueue } from '../../features/episodes/EpisodeList.tsx';
import { EpisodesInProgress } from '../../features/episodes/homeCards.tsx';
import { stageLink } from '../../features/episodes/links.ts';
import { TodaysPosts } from '../../features/episodes/TodaysPosts.tsx';
import { privateNotesLink } from '../../features/notes/links.ts';
import { NoteReminders } from '../../features/notes/private/NoteReminders.tsx';
import { PromotionMoneyCard } from '../../features/subscribers/PromotionMoneyCard.tsx';
import { MyTargetCard } from '../../features/targets/MyTargetCard.tsx';
import type { Panel } from '../panel.ts';

export const publisherPanel: Panel = {
  lead: TodaysPosts,
  shortcuts: [stageLink('promotion'), stageLink('results'), privateNotesLink, designTasksLink],
  cards: [MyTargetCard, PromotionMoneyCard, NoteReminders, EpisodesInProgress],
  tasks: { list: MyEpisodeQueue, links: [privateNotesLink, designTasksLink] },
};
