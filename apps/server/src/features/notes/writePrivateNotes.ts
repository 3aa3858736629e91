// Nothing here is audited: management reads the audit log, and may not even learn that a note exists.
import type { InputOf } from '@studio/domain/api/endpoint';
import type * as endpoints from '@studio/domain/notes/privateNotes';
import type { WriteContext } from '../../context.ts';
import { isRetry } from '../../database/isRetry.ts';
import { requireFuture } from '../../http/requireFuture.ts';
import { requireSubject } from '../clients/requireSubject.ts';
import { announcePrivateNotes, lockOwnPrivateNote } from './access.ts';

export async function addPrivateNote(
  context: WriteContext,
  note: InputOf<typeof endpoints.addPrivateNote>,
): Promise<{ id: string }> {
  const { tx, actor, now } = context;
  const { id, remindAt } = note;
  if (await isRetry(context, note)) return { id };

  await requireSubject(tx, actor, note);
  if (remindAt) requireFuture(remindAt, now, 'remindAt');

  await tx
    .insertInto('privateNotes')
    .values({ ...note, authorId: actor.id, createdAt: now })
    .execute();

  await announcePrivateNotes(context);
  return { id };
}

export async function editPrivateNote(
  context: WriteContext,
  { id, text, remindAt }: InputOf<typeof endpoints.editPrivateNote>,
): Promise<void> {
  const { tx, now } = context;
  const before = await lockOwnPrivateNote(context, id);

  if (remindAt && remindAt !== before.remindAt) requireFuture(remindAt, now, 'remindAt');

  await tx.updateTable('privateNotes').set({ text, remindAt }).where('id', '=', id).execute();
  await announcePrivateNotes(context);
}

export async function deletePrivateNote(context: WriteContext, { id }: { id: string }): Promise<void> {
  await lockOwnPrivateNote(context, id);

  await context.tx.deleteFrom('privateNotes').where('id', '=', id).execute();
  await announcePrivateNotes(context);
}
