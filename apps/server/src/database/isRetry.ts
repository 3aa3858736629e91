import { hash } from 'node:crypto';
import type { WriteContext } from '../context.ts';
import { refusal } from '../http/refusals.ts';

/**
 * Tells whether this very create has been carried out before, and otherwise claims its id. Of two that
 * arrive together, the second waits here for the first.
 */
export async function isRetry({ tx, actor }: WriteContext, input: { id: string }): Promise<boolean> {
  const fingerprint = hash('sha256', JSON.stringify([actor.id, input]));

  const claimed = await tx
    .insertInto('creations')
    .values({ id: input.id, fingerprint })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (claimed) return false;

  const first = await tx
    .selectFrom('creations')
    .select('fingerprint')
    .where('id', '=', input.id)
    .executeTakeFirstOrThrow();
  if (first.fingerprint !== fingerprint) throw refusal('already_saved');
  return true;
}
