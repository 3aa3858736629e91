import { currentContract } from '@studio/domain/contracts/term';
import { dayOf } from '@studio/domain/time/calendar';
import type { WriteContext } from '../../context.ts';
import type { Tx } from '../../database/connect.ts';
import { notFound } from '../../http/refusals.ts';
import { announceEpisode } from './access.ts';

/** Checks the contract that was chosen. With no choice it is the client's current one. */
export async function contractForEpisodes(
  { tx, now, timeZone }: WriteContext,
  clientId: string,
  chosenId: string | null | undefined,
): Promise<string | null> {
  const contracts = await tx
    .selectFrom('contracts')
    .select(['id', 'endsOn'])
    .where('clientId', '=', clientId)
    .where('voidedAt', 'is', null)
    .orderBy('startDay')
    .orderBy('position')
    .execute();

  if (chosenId && !contracts.some((contract) => contract.id === chosenId)) throw notFound();
  if (chosenId !== undefined) return chosenId;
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
