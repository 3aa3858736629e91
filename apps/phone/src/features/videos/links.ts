import type { VideoNoticeKind } from '@studio/domain/videos/video';
import type { OpenRecord } from '../../navigation/links.ts';

const openReview: OpenRecord = (navigation, episodeId) => navigation.navigate('Review', { episodeId });

export const videoNoticeTargets: Record<VideoNoticeKind, OpenRecord> = {
  version_playable: openReview,
  version_ready: openReview,
  version_approved: openReview,
  video_failed: openReview,
  edit_requested: openReview,
};
