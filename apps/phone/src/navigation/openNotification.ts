import { chatNoticeTargets } from '../features/chat/links.ts';
import { moneyNoticeTargets } from '../features/contracts/links.ts';
import { episodeNoticeTargets } from '../features/episodes/links.ts';
import { protocolNoticeTargets } from '../features/protocolTasks/links.ts';
import { videoNoticeTargets } from '../features/videos/links.ts';
import type { Navigation, OpenRecord } from './links.ts';

const TARGETS: Record<string, OpenRecord> = {
  ...chatNoticeTargets,
  ...episodeNoticeTargets,
  ...moneyNoticeTargets,
  ...protocolNoticeTargets,
  ...videoNoticeTargets,
};

export function openNotification(
  navigation: Navigation,
  { kind, refId }: { kind: string; refId: string },
): void {
  TARGETS[kind]?.(navigation, refId);
}
