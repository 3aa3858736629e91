import { untranslated, type Bilingual } from '@studio/domain/language/language';
import type { ProtocolNoticeKind } from '@studio/domain/protocolTasks/endpoints';
import type { Notice } from '../notifications/notify.ts';

const TITLES: Record<ProtocolNoticeKind, Bilingual> = {
  protocol_task_assigned: { en: 'A protocol task for you', ar: 'مهمة بروتوكول لك' },
  protocol_task_changed: { en: 'Your protocol task changed', ar: 'تم تعديل مهمة البروتوكول' },
  protocol_task_overdue: { en: 'A protocol task is overdue', ar: 'مهمة بروتوكول متأخرة' },
  protocol_task_done: { en: 'A protocol task is done', ar: 'أُنجزت مهمة بروتوكول' },
};

export function taskNotice(kind: ProtocolNoticeKind, { id, title }: { id: string; title: string }): Notice {
  return { kind, refId: id, title: TITLES[kind], body: untranslated(title), isGrouped: true };
}
