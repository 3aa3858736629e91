import type { Bilingual } from '@studio/domain/language/language';
import type { Bin, Deletion } from '@studio/domain/trash/endpoints';
import type { AuditAction } from '../../audit/actions.ts';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import { announceTrash } from './access.ts';

type NameBeforeTrashed<Action> = Action extends `${infer Name}_trashed` ? Name : never;

/** One sort of record that can be deleted. The feature that owns it lists it in its `trashKinds`. */
export interface TrashKind {
  /** The audit log must have wording for `name_trashed` and `name_restored`. */
  name: NameBeforeTrashed<AuditAction>;
  label: Bilingual;
  /** 'accounts' for a money record. Management sees both bins. */
  bin: Bin;
  /** Makes the record live again and announces it, or throws a refusal that says why it cannot be. */
  restore(context: WriteContext, id: string): Promise<void>;
}

/** Lists and audits a record that the caller has locked and marked as deleted in its own table. */
export async function moveToTrash(
  context: WriteContext,
  kind: TrashKind,
  { id, reason }: Deletion,
  title: Bilingual,
): Promise<void> {
  const { tx, actor, now } = context;

  await tx
    .insertInto('trash')
    .values({
      id,
      kind: kind.name,
      bin: kind.bin,
      titleEn: title.en,
      titleAr: title.ar,
      reason,
      deletedById: actor.id,
      deletedAt: now,
    })
    .execute();

  await recordAudit(context, `${kind.name}_trashed`, id, { reason });
  await announceTrash(tx);
}
