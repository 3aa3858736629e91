import type { InputOf } from '@studio/domain/api/endpoint';
import type * as endpoints from '@studio/domain/payroll/endpoints';
import { disputableDays } from '@studio/domain/payroll/payslip';
import { dayOf } from '@studio/domain/time/calendar';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import { onViolation } from '../../database/constraints.ts';
import { isRetry } from '../../database/isRetry.ts';
import { notFound } from '../../http/refusals.ts';
import { lineOf, monthText } from '../../language/phrases.ts';
import { payHandlersOf, tellAsAssistant } from '../employment/assistant.ts';
import { announcePay } from './access.ts';
import { payslipsOf } from './readPayroll.ts';
import { refusal } from './refusals.ts';

export async function raiseDispute(
  context: WriteContext,
  input: InputOf<typeof endpoints.raiseDispute>,
): Promise<{ id: string }> {
  const { tx, actor, now, timeZone } = context;
  const { id, month, day } = input;
  if (await isRetry(context, input)) return { id };

  const [payslip] = await payslipsOf(tx, dayOf(now, timeZone), { userId: actor.id, month });
  if (!payslip) throw notFound();
  const days = disputableDays(payslip.figures?.lines ?? []).map((charged) => charged.day);
  if (day && !days.includes(day)) throw refusal('day_not_on_payslip');

  await tx
    .insertInto('disputes')
    .values({ ...input, userId: actor.id, createdAt: now })
    .execute()
    .catch(onViolation('one_open_dispute', refusal('dispute_open')));

  await recordAudit(context, 'dispute_raised', id, { month });
  await tellAsAssistant(context, await payHandlersOf(tx, actor.id), {
    kind: 'dispute',
    refId: id,
    title: { en: 'A salary is disputed', ar: 'اعتراض على راتب' },
    body: lineOf(actor.name, monthText(month)),
  });
  await announcePay(tx, [actor.id]);
  return { id };
}
