import type { InputOf } from '@studio/domain/api/endpoint';
import { foldForSearch } from '@studio/domain/language/search';
import type * as endpoints from '@studio/domain/programs/endpoints';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import { isRetry } from '../../database/isRetry.ts';
import { announceProgram, lockProgram } from './access.ts';

type ProgramFields = InputOf<typeof endpoints.createProgram>;

export async function createProgram(context: WriteContext, input: ProgramFields): Promise<{ id: string }> {
  const { tx } = context;
  const { id, name } = input;
  if (await isRetry(context, input)) return { id };

  await tx
    .insertInto('programs')
    .values({ ...input, searchText: foldForSearch(name) })
    .execute();

  await recordAudit(context, 'program_created', id, { name });
  await announceProgram(tx, id);
  return { id };
}

export async function updateProgram(
  context: WriteContext,
  { id, name, description }: ProgramFields,
): Promise<void> {
  const { tx } = context;
  const before = await lockProgram(tx, id);

  await tx
    .updateTable('programs')
    .set({ name, description, searchText: foldForSearch(name) })
    .where('id', '=', id)
    .execute();

  await recordAudit(context, 'program_changed', id, { from: before.name, to: name });
  await announceProgram(tx, id);
}
