import { untranslated, type Bilingual } from '@studio/domain/language/language';
import type { VideoNoticeKind } from '@studio/domain/videos/video';
import type { Database } from '../../database/connect.ts';
import type { EpisodeRow } from '../episodes/access.ts';
import { holderOrOperations } from '../episodes/team.ts';
import type { Notice } from '../notifications/notify.ts';
import type { Version } from './access.ts';

function titlesFor(version: number): Record<VideoNoticeKind, Bilingual> {
  return {
    version_playable: { en: `Version ${version} is ready to send`, ar: `النسخة ${version} جاهزة للإرسال` },
    version_ready: { en: `Version ${version} is ready to watch`, ar: `النسخة ${version} جاهزة للمشاهدة` },
    version_approved: { en: `Version ${version} was approved`, ar: `اعتُمدت النسخة ${version}` },
    video_failed: { en: `Version ${version} could not be processed`, ar: `تعذّرت معالجة النسخة ${version}` },
    edit_requested: { en: `Edit requested on version ${version}`, ar: `طلب تعديل على النسخة ${version}` },
  };
}

export function videoNotice(kind: VideoNoticeKind, { video, episode }: Version): Notice<VideoNoticeKind> {
  const title = titlesFor(video.version)[kind];
  return { kind, refId: episode.id, title, body: untranslated(episode.title) };
}

/** After editing has ended, a change to the video concerns whoever is about to publish it. */
export async function publisherToWarn(db: Database, episode: EpisodeRow): Promise<string[]> {
  return episode.stage === 'publishing' ? holderOrOperations(db, episode, 'publisher') : [];
}
