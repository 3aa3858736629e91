import { mayCall } from '@studio/domain/api/endpoint';
import type { DesignNoticeKind } from '@studio/domain/designTasks/designTask';
import { acceptDesign } from '@studio/domain/designTasks/endpoints';
import { untranslated, type Bilingual } from '@studio/domain/language/language';
import type { Database } from '../../database/connect.ts';
import type { Notice } from '../notifications/notify.ts';
import { assigneeOrOperations, operationsOrManagement } from '../people/directory.ts';
import type { TaskRow } from './access.ts';

const TITLES: Record<DesignNoticeKind, Bilingual> = {
  design_requested: { en: 'A new design task', ar: 'مهمة تصميم جديدة' },
  design_changed: { en: 'A design task was changed', ar: 'عُدّلت مهمة تصميم' },
  design_delivered: { en: 'A design is ready to review', ar: 'تصميم جاهز للمراجعة' },
  design_returned: { en: 'A design was returned', ar: 'أُعيد التصميم للتعديل' },
  design_accepted: { en: 'A design was accepted', ar: 'تم قبول التصميم' },
  design_overdue: { en: 'A design is overdue', ar: 'تأخر تسليم تصميم' },
  design_withdrawn: { en: 'A design task was withdrawn', ar: 'سُحبت مهمة تصميم' },
};

export function designNotice(kind: DesignNoticeKind, { id, title }: TaskRow): Notice<DesignNoticeKind> {
  return { kind, refId: id, title: TITLES[kind], body: untranslated(title) };
}

export function designerOrOperations(db: Database, { designerId }: TaskRow): Promise<string[]> {
  return assigneeOrOperations(db, designerId, 'designer');
}

export async function requesterOrOperations(db: Database, { requesterId }: TaskRow): Promise<string[]> {
  const { active, role } = await db
    .selectFrom('users')
    .select(['active', 'role'])
    .where('id', '=', requesterId)
    .executeTakeFirstOrThrow();

  return active && mayCall(role, acceptDesign) ? [requesterId] : operationsOrManagement(db);
}
