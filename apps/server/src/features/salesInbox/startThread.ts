import { foldForSearch } from '@studio/domain/language/search';
import type { Insertable } from 'kysely';
import type { ChangeContext, WriteContext } from '../../context.ts';
import type { Tx } from '../../database/connect.ts';
import type { DB } from '../../database/tables.ts';
import { conversationOfClient, startConversation } from '../chat/openConversation.ts';
import { lockVisibleClient } from '../clients/access.ts';

type NewLead = Omit<Insertable<DB['leads']>, 'searchText' | 'createdAt'>;

async function insertLead({ tx, now }: ChangeContext, lead: NewLead): Promise<string> {
  await tx
    .insertInto('leads')
    .values({ ...lead, searchText: foldForSearch(lead.name), createdAt: now })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
  return lead.id;
}

export async function threadOfNewLead(context: ChangeContext, lead: NewLead): Promise<string> {
  await startConversation(context.tx, { id: lead.id, kind: 'sales', activeAt: context.now });
  return insertLead(context, lead);
}

export async function threadOfClient(
  context: ChangeContext,
  client: { id: string; name: string },
): Promise<string> {
  const id = await conversationOfClient(context.tx, 'sales', client.id);
  return insertLead(context, { id, source: 'existing_client', name: client.name, clientId: client.id });
}

export async function openSalesThread(
  context: WriteContext,
  { clientId }: { clientId: string },
): Promise<{ id: string }> {
  const client = await lockVisibleClient(context, clientId);
  return { id: await threadOfClient(context, client) };
}

export function leadWithAddress(tx: Tx, address: string): Promise<{ id: string } | undefined> {
  return tx
    .selectFrom('leads')
    .select('id')
    .where('email', '=', address)
    .where('clientId', 'is', null)
    .executeTakeFirst();
}

export function clientWithAddress(
  tx: Tx,
  address: string,
): Promise<{ id: string; name: string } | undefined> {
  return tx
    .selectFrom('clients')
    .select(['id', 'name'])
    .where('email', '=', address)
    .where('deletedAt', 'is', null)
    .orderBy('createdAt')
    .executeTakeFirst();
}
