import { currentContract } from '@studio/domain/contracts/term';
import { dayOf } from '@studio/domain/time/calendar';
import type { WriteContext } from '../../context.ts';
import type { Tx } from '../../database/connect.ts';
import { notFound } from '../../http/refusals.ts';
import { announceEpisode } from './access.ts';

/** The lock keeps the contract from being voided until the episodes are on it, so that they move with it. */
export async function requireStandingContract(tx: Tx, clientId: string, contractId: string): Promise<void> {
  await tx
    .selectFrom('contracts')
    .select('id')
    .where('id', '=', contractId)
    .where('clientId', '=', clientId)
    .where('voidedAt', 'is', null)
    .forShare()
    .executeTakeFirstOrThrow(notFound);
}

export async function currentContractId(
  { tx, now, timeZone }: WriteContext,
  clientId: string,
): Promise<string | null> {
  const contracts = await tx
    .selectFrom('contracts')
    .select(['id', 'endsOn'])
    .where('clientId', '=', clientId)
    .where('voidedAt', 'is', null)
    .orderBy('startDay')
    .orderBy('position')
    .execute();

  return currentContract(contracts, dayOf(now, timeZone))?.id ?? null;
}

export async function moveEpisodesOfContract(tx: Tx, fromId: string, toId: string | null): Promise<void> {
  const moved = await tx
    .updateTable('episodes')
    .set({ contractId: toId })
    .where('contractId', '=', fromId)
    .returningAll()
    .execute();

  for (const episode of moved) await announceEpisode(tx, episode);
}
