import type { Tokens } from '@studio/domain/auth/endpoints';
import { addTime } from '@studio/domain/time/calendar';
import { recordAudit } from '../../audit/recordAudit.ts';
import { inTransaction, type ChangeContext, type Context } from '../../context.ts';
import { refusal } from './refusals.ts';
import { endSignIn } from './signIns.ts';
import { hashToken, issueTokens, REFRESH_TOKEN_DAYS } from './tokens.ts';

async function rotate(context: ChangeContext, refreshHash: string): Promise<Tokens | undefined> {
  const { tx, now } = context;

  const token = await tx
    .selectFrom('tokens')
    .innerJoin('signIns', 'signIns.id', 'tokens.signInId')
    .select(['tokens.signInId', 'tokens.predecessorHash', 'signIns.lastRefreshHash', 'signIns.userId'])
    .where('tokens.refreshHash', '=', refreshHash)
    .where('tokens.issuedAt', '>', addTime(now, { days: -REFRESH_TOKEN_DAYS }))
    .where('signIns.endedAt', 'is', null)
    .forNoKeyUpdate('signIns')
    .executeTakeFirst();
  if (!token) return undefined;

  // A token may come again when its reply was lost. Once its successor has been used, only a copy could.
  const isRepeat = refreshHash === token.lastRefreshHash;
  const isNext = token.predecessorHash === token.lastRefreshHash;
  if (!isRepeat && !isNext) {
    await endSignIn(context, token.signInId);
    await recordAudit(context, 'refresh_token_reused', token.userId);
    return undefined;
  }

  await tx
    .updateTable('signIns')
    .set({ lastRefreshHash: refreshHash })
    .where('id', '=', token.signInId)
    .execute();
  return issueTokens(tx, token.signInId, refreshHash, now);
}

export async function refreshTokens(
  context: Context,
  { refreshToken }: { refreshToken: string },
): Promise<Tokens> {
  const tokens = await inTransaction(context, (changing) => rotate(changing, hashToken(refreshToken)));

  // Thrown after the commit, so that a sign-in that was just ended stays ended.
  if (!tokens) throw refusal('sign_in_ended');
  return tokens;
}
