import type { Bilingual } from '@studio/domain/language/language';
import type { SalesNoticeKind } from '@studio/domain/salesInbox/lead';
import { lineOf, typedText } from '../../language/phrases.ts';
import type { Notice } from '../notifications/notify.ts';

const TITLES: Record<SalesNoticeKind, Bilingual> = {
  lead_assigned: { en: 'A lead was assigned to you', ar: 'أُسند إليك عميل محتمل' },
  sales_reminder: { en: 'Still waiting for a reply', ar: 'ما زال بانتظار الرد' },
  follow_up: { en: 'Time to follow up', ar: 'حان موعد المتابعة' },
  reply_failed: { en: 'Your reply could not be emailed', ar: 'تعذّر إرسال ردك بالبريد' },
};

export function leadNotice(
  kind: SalesNoticeKind,
  lead: { id: string; name: string },
  note = '',
): Notice<SalesNoticeKind> {
  const body = note ? lineOf(lead.name, note) : typedText(lead.name);
  return { kind, refId: lead.id, title: TITLES[kind], body };
}
