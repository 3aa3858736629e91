import { untranslated } from '@studio/domain/language/language';
import type { Deletion } from '@studio/domain/trash/endpoints';
import { sql } from 'kysely';
import type { WriteContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import type { Refusal } from '../../http/refusals.ts';
import { typedText } from '../../language/phrases.ts';
import { announceCompany } from '../company/access.ts';
import { employees } from '../employment/employees.ts';
import { moveToTrash, type TrashKind } from '../trash/moveToTrash.ts';
import { lockZone } from './access.ts';
import { refusal } from './refusals.ts';

export async function obstacleToDeletingZone(db: Database, zoneId: string): Promise<Refusal | undefined> {
  const worker = await db
    .selectFrom(employees)
    .innerJoin('users', 'users.id', 'employees.id')
    .select('employees.name')
    .where('zoneId', '=', zoneId)
    .where('active', 'is', true)
    .orderBy('employees.searchText')
    .executeTakeFirst();

  return worker && refusal('zone_in_use', { name: typedText(worker.name) });
}

export const trashedZone: TrashKind = {
  name: 'zone',
  label: { en: 'Zone', ar: 'موقع عمل' },
  bin: 'management',

  async restore({ tx }, id) {
    // It comes back as the newest, since people without a zone of their own take their shift from the oldest.
    await tx
      .updateTable('zones')
      .set({ deletedAt: null, position: sql`default` })
      .where('id', '=', id)
      .execute();
    await announceCompany(tx);
  },
};

export async function trashZone(context: WriteContext, deletion: Deletion): Promise<void> {
  const { tx, now } = context;
  const { name } = await lockZone(tx, deletion.id);

  const obstacle = await obstacleToDeletingZone(tx, deletion.id);
  if (obstacle) throw obstacle;

  await tx.updateTable('zones').set({ deletedAt: now }).where('id', '=', deletion.id).execute();

  await moveToTrash(context, trashedZone, deletion, untranslated(name));
  await announceCompany(tx);
}
