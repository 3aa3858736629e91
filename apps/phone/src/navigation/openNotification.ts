import type { NoticeKind } from '@studio/domain/notifications/kinds';
import { appointmentNoticeTargets } from '../features/appointments/links.ts';
import { attendanceNoticeTargets } from '../features/attendance/links.ts';
import { chatNoticeTargets } from '../features/chat/links.ts';
import { moneyNoticeTargets } from '../features/contracts/links.ts';
import { designNoticeTargets } from '../features/designTasks/links.ts';
import { episodeNoticeTargets } from '../features/episodes/links.ts';
import { noteNoticeTargets } from '../features/notes/links.ts';
import { payNoticeTargets } from '../features/payroll/links.ts';
import { protocolNoticeTargets } from '../features/protocolTasks/links.ts';
import { requestNoticeTargets } from '../features/requests/links.ts';
import { videoNoticeTargets } from '../features/videos/links.ts';
import { visitorNoticeTargets } from '../features/visitors/links.ts';
import type { Navigation, OpenRecord } from './links.ts';

const TARGETS: Record<string, OpenRecord> = {
  ...appointmentNoticeTargets,
  ...attendanceNoticeTargets,
  ...chatNoticeTargets,
  ...designNoticeTargets,
  ...episodeNoticeTargets,
  ...moneyNoticeTargets,
  ...noteNoticeTargets,
  ...payNoticeTargets,
  ...protocolNoticeTargets,
  ...requestNoticeTargets,
  ...videoNoticeTargets,
  ...visitorNoticeTargets,
} satisfies Record<NoticeKind, OpenRecord>;

/** A kind that only a newer server knows opens nothing. */
export function openNotification(
  navigation: Navigation,
  { kind, refId }: { kind: string; refId: string },
): void {
  TARGETS[kind]?.(navigation, refId);
}
