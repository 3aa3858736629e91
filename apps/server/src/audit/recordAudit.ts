import type { ChangeContext } from '../context.ts';
import type { AuditAction } from './actions.ts';

/** `details` must hold no password and no private text: management reads this log. */
export async function recordAudit(
  { tx, actor, now }: ChangeContext,
  action: AuditAction,
  refId: string | null,
  details: object = {},
): Promise<void> {
  await tx
    .insertInto('auditLog')
    .values({ actorId: actor?.id ?? null, action, refId, details: JSON.stringify(details), at: now })
    .execute();
}
