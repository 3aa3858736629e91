import type { InputOf } from '@studio/domain/api/endpoint';
import { untranslated } from '@studio/domain/language/language';
import * as endpoints from '@studio/domain/visitors/endpoints';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import { isRetry } from '../../database/isRetry.ts';
import { requireOwnUpload } from '../../media/ownMedia.ts';
import { addVisitorAsGuest, removeVisitorAsGuest, renameVisitorAsGuest } from '../hospitality/arrivals.ts';
import { notify } from '../notifications/notify.ts';
import { retractNotices } from '../notifications/retractNotices.ts';
import { staffOrOperations } from '../people/directory.ts';
import { announceVisitors, lockVisitor } from './access.ts';
import { refusal } from './refusals.ts';

export async function logVisitor(
  context: WriteContext,
  input: InputOf<typeof endpoints.logVisitor>,
): Promise<{ id: string }> {
  const { tx, actor, now } = context;
  const { id, name, photoId, hasNoCamera } = input;
  if (await isRetry(context, input)) return { id };

  if (!photoId && !hasNoCamera) throw refusal('photo_required');
  if (photoId) await requireOwnUpload(context, photoId, endpoints.VISITOR_PHOTO_UPLOAD);

  const visitor = { id, name, photoId, inAt: now, loggedById: actor.id };
  await tx.insertInto('visitors').values(visitor).execute();
  await addVisitorAsGuest(context, visitor);

  await recordAudit(context, 'visitor_logged', id, { name, hasNoCamera });
  await notify(context, await staffOrOperations(tx, 'sales', 'pr'), {
    kind: 'visitor',
    refId: id,
    title: { en: 'A visitor has arrived', ar: 'وصل زائر' },
    body: untranslated(name),
  });
  await announceVisitors(tx);
  return { id };
}

export async function checkOutVisitor(
  context: WriteContext,
  { visitorId }: { visitorId: string },
): Promise<void> {
  const { tx, now } = context;
  const { outAt } = await lockVisitor(tx, visitorId);
  if (outAt) return;

  await tx.updateTable('visitors').set({ outAt: now }).where('id', '=', visitorId).execute();

  await recordAudit(context, 'visitor_checked_out', visitorId);
  await announceVisitors(tx);
}

export async function undoVisitorCheckOut(
  context: WriteContext,
  { visitorId }: { visitorId: string },
): Promise<void> {
  const { tx } = context;
  const { outAt } = await lockVisitor(tx, visitorId);
  if (!outAt) return;

  await tx.updateTable('visitors').set({ outAt: null }).where('id', '=', visitorId).execute();

  await recordAudit(context, 'visitor_check_out_undone', visitorId, { outAt });
  await announceVisitors(tx);
}

export async function renameVisitor(
  context: WriteContext,
  { visitorId, name }: InputOf<typeof endpoints.renameVisitor>,
): Promise<void> {
  const { tx } = context;
  const visitor = await lockVisitor(tx, visitorId);

  await tx.updateTable('visitors').set({ name }).where('id', '=', visitorId).execute();
  await renameVisitorAsGuest(context, { id: visitorId, name });

  await recordAudit(context, 'visitor_renamed', visitorId, { from: visitor.name, to: name });
  await announceVisitors(tx);
}

export async function removeVisitor(
  context: WriteContext,
  { visitorId }: { visitorId: string },
): Promise<void> {
  const { tx } = context;
  const { name, inAt } = await lockVisitor(tx, visitorId);

  await tx.deleteFrom('visitors').where('id', '=', visitorId).execute();
  await removeVisitorAsGuest(context, visitorId);

  await recordAudit(context, 'visitor_removed', visitorId, { name, at: inAt });
  await retractNotices(tx, { kind: 'visitor', refId: visitorId });
  await announceVisitors(tx);
}
