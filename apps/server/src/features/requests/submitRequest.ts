import { REVIEW_UNAVAILABLE, type Review } from '@studio/domain/requests/policy';
import type { StaffRequest } from '@studio/domain/requests/request';
import { sql, type Insertable } from 'kysely';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import type { DB } from '../../database/tables.ts';
import { actOnVerdict } from './actOnVerdict.ts';
import { readRequest } from './readRequests.ts';

type NewRequest = Omit<Insertable<DB['requests']>, 'userId' | 'createdAt' | 'verdict'>;

/** The savepoint keeps the transaction usable after a query of the review has failed. */
async function reviewOrRefer({ tx, log }: WriteContext, review: () => Promise<Review>): Promise<Review> {
  await sql`savepoint review`.execute(tx);

  try {
    return await review();
  } catch (error) {
    await sql`rollback to savepoint review`.execute(tx);
    log.warn({ err: error }, 'automatic review failed');
    return REVIEW_UNAVAILABLE;
  }
}

/** Stores the caller's request with the assistant's verdict. The caller holds the person's lock. */
export async function submitRequest(
  context: WriteContext,
  request: NewRequest,
  review: () => Promise<Review>,
): Promise<StaffRequest> {
  const { tx, actor, now } = context;
  const { verdict, reason } = await reviewOrRefer(context, review);

  const stored = await tx
    .insertInto('requests')
    .values({
      ...request,
      userId: actor.id,
      createdAt: now,
      verdict,
      reasonEn: reason.en,
      reasonAr: reason.ar,
    })
    .returningAll()
    .executeTakeFirstOrThrow();

  await recordAudit(context, 'request_made', request.id, { kind: request.kind, verdict });
  await actOnVerdict(context, stored);
  return readRequest(tx, context, request.id);
}
