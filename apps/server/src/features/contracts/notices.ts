import type { MoneyNoticeKind } from '@studio/domain/contracts/contract';
import { inBothLanguages, type Bilingual } from '@studio/domain/language/language';
import type { ChangeContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import type { ClientRow } from '../clients/access.ts';
import { emailClient } from '../email/emailClient.ts';
import { notify } from '../notifications/notify.ts';
import { assigneeOrOperations, loginsOfClient } from '../people/directory.ts';

const TITLES: Record<MoneyNoticeKind, Bilingual> = {
  contract_signed: { en: 'Contract signed', ar: 'تم توقيع العقد' },
  contract_voided: { en: 'Contract voided', ar: 'أُلغي العقد' },
  receipt_issued: { en: 'Receipt issued', ar: 'صدر وصل قبض' },
  payment_paid: { en: 'Card payment received', ar: 'تم استلام الدفعة بالبطاقة' },
  payment_failed: { en: 'Card payment did not go through', ar: 'لم تتم الدفعة بالبطاقة' },
  payment_needs_review: {
    en: 'A card payment needs review at the gateway',
    ar: 'دفعة تحتاج إلى مراجعة في بوابة الدفع',
  },
  subscription_ending: { en: 'Subscription ending soon', ar: 'الاشتراك ينتهي قريباً' },
};

const SEE_THE_APP = { en: 'You will find the details in the app.', ar: 'تجد التفاصيل في التطبيق.' };

interface MoneyNotice {
  kind: MoneyNoticeKind;
  refId: string;
  body: Bilingual;
}

export function tellStaff(context: ChangeContext, staff: string[], notice: MoneyNotice): Promise<void> {
  return notify(context, staff, { ...notice, title: TITLES[notice.kind] });
}

/** In the app and by email. */
export async function tellClient(
  context: ChangeContext,
  clientId: string,
  notice: MoneyNotice,
): Promise<void> {
  const title = TITLES[notice.kind];
  const body = inBothLanguages((language) =>
    [title, notice.body, SEE_THE_APP].map((text) => text[language]).join('\n\n'),
  );

  await notify(context, await loginsOfClient(context.tx, clientId), { ...notice, title });
  await emailClient(context, clientId, { subject: title, body });
}

export function salespersonOrOperations(db: Database, { salespersonId }: ClientRow): Promise<string[]> {
  return assigneeOrOperations(db, salespersonId, 'sales');
}
