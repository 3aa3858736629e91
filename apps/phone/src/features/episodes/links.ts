import type { EpisodeNoticeKind } from '@studio/domain/episodes/episode';
import { STAGE_NAMES, type Stage } from '@studio/domain/episodes/stages';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Plus from 'lucide-react-native/icons/plus';
import type { Link, OpenRecord } from '../../navigation/links.ts';
import { STAGE_ICONS } from './stageIcons.ts';

export const episodesLink: Link = {
  label: { en: 'Episodes', ar: 'الحلقات' },
  icon: Clapperboard,
  open: (navigation) => navigation.navigate('Episodes', {}),
};

export const newEpisodeLink: Link = {
  label: { en: 'New episode', ar: 'حلقة جديدة' },
  icon: Plus,
  open: (navigation) => navigation.navigate('NewEpisodes', {}),
};

export function stageLink(stage: Stage): Link {
  return {
    label: STAGE_NAMES[stage],
    icon: STAGE_ICONS[stage],
    open: (navigation) => navigation.navigate('Episodes', { stage }),
  };
}

export const openEpisode: OpenRecord = (navigation, episodeId) =>
  navigation.navigate('Episode', { episodeId });

export const episodeNoticeTargets: Record<EpisodeNoticeKind, OpenRecord> = {
  assigned: openEpisode,
  stage_advanced: openEpisode,
  filming_started: openEpisode,
  deadline_changed: openEpisode,
  overdue: openEpisode,
  publishing_postponed: openEpisode,
  promotion_started: openEpisode,
  promotion_stopped: openEpisode,
  results_delivered: openEpisode,
};
