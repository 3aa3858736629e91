import type { InputOf } from '@studio/domain/api/endpoint';
import type { Page } from '@studio/domain/api/paging';
import type * as endpoints from '@studio/domain/notes/endpoints';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { RequestContext, WriteContext } from '../../context.ts';
import { isRetry } from '../../database/isRetry.ts';
import { fetchPage } from '../../database/paging.ts';
import { requireSubject } from '../clients/requireSubject.ts';
import { announceNotes, lockOwnNote } from './access.ts';

export async function listNotes(
  { db, actor }: RequestContext,
  input: InputOf<typeof endpoints.listNotes>,
): Promise<Page<endpoints.Note>> {
  const { clientId, episodeId = null } = input;
  await requireSubject(db, actor, input);

  const query = db
    .selectFrom('notes')
    .innerJoin('users', 'users.id', 'notes.authorId')
    .selectAll('notes')
    .select('users.name as authorName')
    .where('notes.clientId', '=', clientId)
    .where((where) => where('episodeId', 'is', null).or('episodeId', '=', episodeId))
    .where('notes.deletedAt', 'is', null);

  return fetchPage(query, input, ['notes.position'], 'desc');
}

export async function addNote(
  context: WriteContext,
  input: InputOf<typeof endpoints.addNote>,
): Promise<{ id: string }> {
  const { tx, actor, now } = context;
  const { id, clientId, episodeId } = input;
  if (await isRetry(context, input)) return { id };

  await requireSubject(tx, actor, input);

  await tx
    .insertInto('notes')
    .values({ ...input, authorId: actor.id, createdAt: now })
    .execute();

  await recordAudit(context, 'note_added', id, { clientId, episodeId });
  await announceNotes(tx, clientId);
  return { id };
}

export async function editNote(
  context: WriteContext,
  { id, text }: InputOf<typeof endpoints.editNote>,
): Promise<void> {
  const { tx, now } = context;
  const note = await lockOwnNote(context, id);

  await tx.updateTable('notes').set({ text, editedAt: now }).where('id', '=', id).execute();

  await recordAudit(context, 'note_edited', id);
  await announceNotes(tx, note.clientId);
}
