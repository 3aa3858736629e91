import { inZone } from '@studio/domain/time/calendar';
import { sql } from 'kysely';
import type { WriteContext } from '../../context.ts';
import { refusal } from './refusals.ts';

const NUMBER_DIGITS = 4;

/** Such as C-2027-0001. The series stays locked until the commit, so numbers neither repeat nor skip. */
export async function nextDocumentNumber(
  { tx, now, timeZone }: WriteContext,
  letter: 'C' | 'R',
): Promise<string> {
  const series = `${letter}-${inZone(now, timeZone).year}`;

  const { lastNumber } = await tx
    .insertInto('documentNumbers')
    .values({ series, lastNumber: 1 })
    .onConflict((conflict) =>
      conflict.column('series').doUpdateSet({ lastNumber: sql`document_numbers.last_number + 1` }),
    )
    .returning('lastNumber')
    .executeTakeFirstOrThrow();
  return `${series}-${String(lastNumber).padStart(NUMBER_DIGITS, '0')}`;
}

export async function requireLetterhead({
  tx,
}: WriteContext): Promise<{ companyName: string; stampId: string }> {
  const { name, stampId } = await tx
    .selectFrom('company')
    .select(['name', 'stampId'])
    .executeTakeFirstOrThrow();
  if (!name || !stampId) throw refusal('company_not_set_up');

  return { companyName: name, stampId };
}
