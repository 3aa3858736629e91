import type { InputOf } from '@studio/domain/api/endpoint';
import { isEmployedIn } from '@studio/domain/employment/employment';
import type * as endpoints from '@studio/domain/payroll/salaryEndpoints';
import { dayOf, monthOf } from '@studio/domain/time/calendar';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import { isRetry } from '../../database/isRetry.ts';
import { monthText } from '../../language/phrases.ts';
import { lockEmployee, requireSomeoneElse } from '../employment/access.ts';
import { tellAsAssistant } from '../employment/assistant.ts';
import { refusal as employmentRefusal } from '../employment/refusals.ts';
import { announcePay } from './access.ts';
import { refusal } from './refusals.ts';
import { baseSalaryOf, requireSalaryCurrency } from './salaries.ts';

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
