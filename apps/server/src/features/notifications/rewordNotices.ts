import type { Bilingual } from '@studio/domain/language/language';
import type { Instant } from '@studio/domain/time/calendar';
import type { Tx } from '../../database/connect.ts';
import { announce } from '../../live/announce.ts';

/** For bell notifications that quote text which its author has since changed or taken back. */
export async function rewordNotices(
  tx: Tx,
  people: string[],
  told: { refId: string; at: Instant; body: Bilingual },
  body: Bilingual,
): Promise<void> {
  if (people.length === 0) return;

  const reworded = await tx
    .updateTable('notifications')
    .set({ bodyEn: body.en, bodyAr: body.ar })
    .where('userId', 'in', people)
    .where('feed', '=', 'bell')
    .where('createdAt', '=', told.at)
    .where('refId', '=', told.refId)
    .where('bodyEn', '=', told.body.en)
    .returning('userId')
    .execute();

  await announce(tx, { topic: 'notifications' }, { userIds: reworded.map((notice) => notice.userId) });
}
