import type { InputOf } from '@studio/domain/api/endpoint';
import { WITH_DESIGNER } from '@studio/domain/designTasks/designTask';
import type * as endpoints from '@studio/domain/designTasks/endpoints';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import { isRetry } from '../../database/isRetry.ts';
import { notFound } from '../../http/refusals.ts';
import { requireFuture } from '../../http/requireFuture.ts';
import { isClientInTrash } from '../clients/access.ts';
import { requireSubject } from '../clients/requireSubject.ts';
import { notify } from '../notifications/notify.ts';
import { requireRole } from '../people/directory.ts';
import { announceTask, changeTask, lockTaskInStatus } from './access.ts';
import { requireOwnImages } from './images.ts';
import { designNotice } from './notices.ts';

/** A client who has a task cannot be deleted, so a deletion that is under way must finish first. */
async function requireLiveSubject(
  { tx, actor }: WriteContext,
  subject: { clientId: string; episodeId: string | null },
): Promise<void> {
  if (await isClientInTrash(tx, subject.clientId)) throw notFound();
  await requireSubject(tx, actor, subject);
}

export async function requestDesign(
  context: WriteContext,
  input: InputOf<typeof endpoints.requestDesign>,
): Promise<{ id: string }> {
  const { tx, actor, now } = context;
  const { id, title, designerId, dueAt, imageIds } = input;
  if (await isRetry(context, input)) return { id };

  await requireLiveSubject(context, input);
  await requireRole(tx, designerId, 'designer');
  await requireOwnImages(context, id, imageIds);
  requireFuture(dueAt, now, 'dueAt');

  const task = await tx
    .insertInto('designTasks')
    .values({ ...input, requesterId: actor.id, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();

  await recordAudit(context, 'design_requested', id, { title, designerId, dueAt });
  await notify(context, [designerId], designNotice('design_requested', task));
  await announceTask(tx, task);
  return { id };
}

export async function updateDesignTask(
  context: WriteContext,
  { id, ...details }: InputOf<typeof endpoints.updateDesignTask>,
): Promise<void> {
  const { tx, now } = context;
  const { title, designerId, dueAt } = details;
  const before = await lockTaskInStatus(context, id, [...WITH_DESIGNER, 'delivered']);

  const hasNewSubject = details.clientId !== before.clientId || details.episodeId !== before.episodeId;
  const newImageIds = details.imageIds.filter((imageId) => !before.imageIds.includes(imageId));
  if (hasNewSubject) await requireLiveSubject(context, details);
  await requireRole(tx, designerId, 'designer');
  await requireOwnImages(context, id, newImageIds);
  if (dueAt !== before.dueAt) requireFuture(dueAt, now, 'dueAt');

  const after = await changeTask(tx, id, details);

  await recordAudit(context, 'design_changed', id, { title, designerId, dueAt });
  if (designerId === before.designerId) {
    await notify(context, [designerId], designNotice('design_changed', after));
  } else {
    await notify(context, [designerId], designNotice('design_requested', after));
    await notify(context, [before.designerId], designNotice('design_withdrawn', before));
    await announceTask(tx, before);
  }
  await announceTask(tx, after);
}
