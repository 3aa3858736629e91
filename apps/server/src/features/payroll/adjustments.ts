import type { InputOf } from '@studio/domain/api/endpoint';
import { isEmployedIn } from '@studio/domain/employment/employment';
import type * as endpoints from '@studio/domain/payroll/salaryEndpoints';
import { dayOf, monthOf, type Instant } from '@studio/domain/time/calendar';
import type { Deletion } from '@studio/domain/trash/endpoints';
import type { Selectable } from 'kysely';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import { isRetry } from '../../database/isRetry.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';
import { lineOf, moneyText, monthText } from '../../language/phrases.ts';
import { requireSomeoneElse } from '../employment/access.ts';
import { tellAsAssistant } from '../employment/assistant.ts';
import { lockEmployee, readEmployee } from '../employment/employees.ts';
import { refusal as employmentRefusal } from '../employment/refusals.ts';
import { moveToTrash, type TrashKind } from '../trash/moveToTrash.ts';
import { announcePay } from './announcePay.ts';
import { refusal } from './refusals.ts';
import { baseSalaryOf, requireSalaryCurrency } from './salaries.ts';

const NAMES = { bonus: { en: 'Bonus', ar: 'مكافأة' }, deduction: { en: 'Deduction', ar: 'استقطاع' } };
const TITLES = {
  bonus: { en: 'A bonus was added to your pay', ar: 'أُضيفت مكافأة إلى راتبك' },
  deduction: { en: 'A deduction was made from your pay', ar: 'سُجّل استقطاع من راتبك' },
};

export async function addAdjustment(
  context: WriteContext,
  input: InputOf<typeof endpoints.addAdjustment>,
): Promise<{ id: string }> {
  const { tx, actor, now, timeZone } = context;
  const { sum, ...adjustment } = input;
  const { id, userId, month, kind } = adjustment;
  if (await isRetry(context, input)) return { id };

  const employee = await lockEmployee(tx, userId);
  await requireSomeoneElse(context, userId);
  if (month > monthOf(dayOf(now, timeZone))) throw refusal('month_not_reached');
  if (!isEmployedIn(employee, month)) throw employmentRefusal('not_employed');
  requireSalaryCurrency(sum, await baseSalaryOf(tx, userId, month));

  await tx
    .insertInto('payAdjustments')
    .values({ ...adjustment, ...sum, authorId: actor.id })
    .execute();

  await recordAudit(context, `${kind}_added`, id, input);
  await tellAsAssistant(context, [userId], { kind, refId: id, title: TITLES[kind], body: monthText(month) });
  await announcePay(tx, [userId]);
  return { id };
}

async function setDeletedAt(
  context: WriteContext,
  id: string,
  deletedAt: Instant | null,
): Promise<Selectable<DB['payAdjustments']>> {
  const adjustment = await context.tx
    .updateTable('payAdjustments')
    .set({ deletedAt })
    .where('id', '=', id)
    .where('deletedAt', deletedAt ? 'is' : 'is not', null)
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
  await requireSomeoneElse(context, adjustment.userId);

  await announcePay(context.tx, [adjustment.userId]);
  return adjustment;
}

export const trashedAdjustment: TrashKind = {
  name: 'pay_adjustment',
  label: { en: 'Bonus or deduction', ar: 'مكافأة أو استقطاع' },
  bin: 'accounts',

  async restore(context, id) {
    await setDeletedAt(context, id, null);
  },
};

export async function trashAdjustment(context: WriteContext, deletion: Deletion): Promise<void> {
  const adjustment = await setDeletedAt(context, deletion.id, context.now);
  const { name } = await readEmployee(context.tx, adjustment.userId);

  const title = lineOf(NAMES[adjustment.kind], name, monthText(adjustment.month), moneyText(adjustment));
  await moveToTrash(context, trashedAdjustment, deletion, title);
}
