import type { InputOf } from '@studio/domain/api/endpoint';
import type * as endpoints from '@studio/domain/clients/endpoints';
import { foldForSearch } from '@studio/domain/language/search';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import { isRetry } from '../../database/isRetry.ts';
import { requireRole } from '../people/directory.ts';
import { announceClient, lockVisibleClient } from './access.ts';

export async function createClient(
  context: WriteContext,
  input: InputOf<typeof endpoints.createClient>,
): Promise<{ id: string }> {
  const { tx, actor, now } = context;
  const { id, name } = input;
  if (await isRetry(context, input)) return { id };

  const salespersonId = input.salespersonId ?? (actor.role === 'sales' ? actor.id : null);
  if (salespersonId) await requireRole(tx, salespersonId, 'sales');

  await tx
    .insertInto('clients')
    .values({ ...input, salespersonId, searchText: foldForSearch(name), createdAt: now })
    .execute();

  await recordAudit(context, 'client_created', id, { name });
  await announceClient(tx, id);
  return { id };
}

export async function updateClient(
  context: WriteContext,
  { clientId, ...changes }: InputOf<typeof endpoints.updateClient>,
): Promise<void> {
  const { tx } = context;
  const { name, phone, email, salespersonId } = await lockVisibleClient(context, clientId);

  if (changes.salespersonId) await requireRole(tx, changes.salespersonId, 'sales');

  await tx
    .updateTable('clients')
    .set({ ...changes, searchText: foldForSearch(changes.name) })
    .where('id', '=', clientId)
    .execute();

  await recordAudit(context, 'client_changed', clientId, {
    from: { name, phone, email, salespersonId },
    to: changes,
  });
  await announceClient(tx, clientId);
}
