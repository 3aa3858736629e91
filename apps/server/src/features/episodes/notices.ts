import type { EpisodeNoticeKind } from '@studio/domain/episodes/episode';
import { STAGE_NAMES } from '@studio/domain/episodes/stages';
import { untranslated, type Bilingual } from '@studio/domain/language/language';
import { lineOf, timeText } from '../../language/phrases.ts';
import type { Notice } from '../notifications/notify.ts';
import type { EpisodeRow } from './access.ts';

function titlesFor(stage: Bilingual): Record<EpisodeNoticeKind, Bilingual> {
  return {
    assigned: { en: 'An episode was assigned to you', ar: 'أُسندت إليك حلقة' },
    stage_advanced: { en: `Moved to ${stage.en}`, ar: `انتقلت إلى مرحلة ${stage.ar}` },
    filming_started: { en: 'Filming started', ar: 'بدأ التصوير' },
    deadline_changed: { en: 'Deadline changed', ar: 'تغيّر الموعد النهائي' },
    overdue: { en: `Overdue in ${stage.en}`, ar: `تأخرت مرحلة ${stage.ar}` },
    publishing_postponed: { en: 'Publishing postponed', ar: 'تأجّل النشر' },
    promotion_started: { en: 'Promotion started', ar: 'بدأ الترويج' },
    promotion_stopped: { en: 'Promotion stopped', ar: 'توقف الترويج' },
    results_delivered: { en: 'The results are in', ar: 'وصلت النتائج' },
  };
}

export function episodeNotice(kind: EpisodeNoticeKind, episode: EpisodeRow): Notice<EpisodeNoticeKind> {
  const title = titlesFor(STAGE_NAMES[episode.stage])[kind];
  return { kind, refId: episode.id, title, body: untranslated(episode.title) };
}

export function deadlineNotice(
  kind: EpisodeNoticeKind,
  episode: EpisodeRow,
  timeZone: string,
): Notice<EpisodeNoticeKind> {
  return { ...episodeNotice(kind, episode), body: lineOf(episode.title, timeText(episode.dueAt, timeZone)) };
}
