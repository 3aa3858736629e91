import type { InputOf } from '@studio/domain/api/endpoint';
import type { Named } from '@studio/domain/api/fields';
import type { Page } from '@studio/domain/api/paging';
import { foldForSearch } from '@studio/domain/language/search';
import type * as endpoints from '@studio/domain/receipts/endpoints';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { RequestContext } from '../../context.ts';
import { matchesSearch } from '../../database/expressions.ts';
import { fetchPage, mapPage } from '../../database/paging.ts';
import { notFound } from '../../http/refusals.ts';
import { lineOf, moneyText } from '../../language/phrases.ts';
import { linkToMedia } from '../../media/links.ts';
import { visibleCredits } from '../contracts/access.ts';

function matchesClientOrNumber(search = ''): Expression<SqlBool> {
  return sql`(${matchesSearch('clients.searchText', search)} or strpos(lower(receipts.number), ${foldForSearch(search)}) > 0)`;
}

export async function listCredits(
  { db, actor }: RequestContext,
  input: InputOf<typeof endpoints.listCredits>,
): Promise<Page<endpoints.Credit>> {
  let query = visibleCredits(db, actor)
    .innerJoin('clients', 'clients.id', 'credits.clientId')
    .leftJoin('receipts', 'receipts.id', 'credits.id')
    .select([
      'credits.id',
      'source',
      'number',
      'clients.name as clientName',
      'purpose',
      'amount',
      'currency',
      'paidOn',
    ])
    .where(matchesClientOrNumber(input.search));
  if (input.clientId) query = query.where('credits.clientId', '=', input.clientId);

  const page = await fetchPage(query, input, ['paidOn', 'credits.position'], 'desc');
  return mapPage(page, ({ amount, currency, ...credit }) => ({ ...credit, paid: { amount, currency } }));
}

export async function listReplaceableReceipts(
  { db, language }: RequestContext,
  input: InputOf<typeof endpoints.listReplaceableReceipts>,
): Promise<Page<Named>> {
  const query = db
    .selectFrom('receipts')
    .innerJoin('credits', 'credits.id', 'receipts.id')
    .innerJoin('clients', 'clients.id', 'credits.clientId')
    .select(['receipts.id', 'number', 'clients.name', 'amount', 'currency'])
    .where('credits.deletedAt', 'is not', null)
    .where(matchesClientOrNumber(input.search))
    .where(
      sql<SqlBool>`not exists (
        select from receipts as sibling join credits as its_credit using (id)
        where sibling.original_id = receipts.original_id and its_credit.deleted_at is null
      )`,
    );

  return mapPage(await fetchPage(query, input, ['credits.position'], 'desc'), (receipt) => ({
    id: receipt.id,
    name: lineOf(receipt.name, receipt.number, moneyText(receipt))[language],
  }));
}

export async function getReceipt(
  context: RequestContext,
  { receiptId }: { receiptId: string },
): Promise<endpoints.Receipt> {
  const { amount, currency, signedCredited, contractCurrency, ...receipt } = await visibleCredits(
    context.db,
    context.actor,
  )
    .innerJoin('receipts', 'receipts.id', 'credits.id')
    .innerJoin('contracts', 'contracts.id', 'receipts.signedContractId')
    .selectAll('receipts')
    .select(['purpose', 'credits.amount', 'credits.currency', 'rate', 'paidOn'])
    .select(['contracts.number as contractNumber', 'contracts.currency as contractCurrency'])
    .where('receipts.id', '=', receiptId)
    .executeTakeFirstOrThrow(notFound);

  return {
    ...receipt,
    paid: { amount, currency },
    credited: { amount: signedCredited, currency: contractCurrency },
    stamp: linkToMedia(context, receipt.stampId),
  };
}
