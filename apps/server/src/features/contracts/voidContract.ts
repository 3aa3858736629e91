import type { InputOf } from '@studio/domain/api/endpoint';
import type * as endpoints from '@studio/domain/contracts/endpoints';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import { notFound } from '../../http/refusals.ts';
import { lineOf } from '../../language/phrases.ts';
import { moveEpisodesOfContract } from '../episodes/contract.ts';
import { announceMoney, lockMoneyOf, visibleContracts } from './access.ts';
import { moveCredits } from './credits.ts';
import { contractsOf } from './figures.ts';
import { holdsMoney } from './holdsMoney.ts';
import { tellClient } from './notices.ts';
import { refusal } from './refusals.ts';

export async function voidContract(
  context: WriteContext,
  { contractId, reason, replacementId }: InputOf<typeof endpoints.voidContract>,
): Promise<void> {
  const { tx, actor, now } = context;
  const contract = await visibleContracts(tx, actor)
    .where('id', '=', contractId)
    .executeTakeFirstOrThrow(notFound);
  const client = await lockMoneyOf(tx, contract.clientId);

  const standing = (await contractsOf(tx, client.id)).filter(({ voidedAt }) => !voidedAt);
  const replacement = standing.find(({ id }) => id === replacementId && id !== contractId);
  if (!standing.some(({ id }) => id === contractId)) throw refusal('contract_void');
  if (replacementId && !replacement) throw notFound();
  if (!replacement && (await holdsMoney(tx, contractId))) throw refusal('replacement_needed');

  await tx
    .updateTable('contracts')
    .set({ voidedAt: now, voidReason: reason, replacementId })
    .where('id', '=', contractId)
    .execute();
  await moveEpisodesOfContract(tx, contractId, replacementId);
  if (replacement) await moveCredits(tx, contract, replacement);

  await recordAudit(context, 'contract_voided', contractId, { reason, replacementId });
  await tellClient(context, client.id, {
    kind: 'contract_voided',
    refId: contractId,
    body: lineOf(contract.number, reason),
  });
  await announceMoney(tx, client.id);
}
