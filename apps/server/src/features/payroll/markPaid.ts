import type { InputOf } from '@studio/domain/api/endpoint';
import type * as endpoints from '@studio/domain/payroll/endpoints';
import { totalUnder, type Figures } from '@studio/domain/payroll/lines';
import { amountIn } from '@studio/domain/payroll/rules';
import { dayOf, type Month } from '@studio/domain/time/calendar';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import { monthText } from '../../language/phrases.ts';
import { lockPayroll, requireSomeoneElse } from '../employment/access.ts';
import { tellAsAssistant } from '../employment/assistant.ts';
import { announcePay } from './access.ts';
import { dinarsOf, payslipsOf } from './readPayroll.ts';
import { refusal } from './refusals.ts';

/** An advance is salary that was handed over early, so it is part of what the month cost. */
function costOf({ net, lines, rate }: Figures): number {
  return amountIn('IQD', { ...net, amount: net.amount + totalUnder('advances', lines) }, rate);
}

async function freeze(context: WriteContext, userId: string, month: Month, figures: Figures): Promise<void> {
  const { id } = await context.tx
    .updateTable('payslips')
    .set({
      paidOn: dayOf(context.now, context.timeZone),
      figures: JSON.stringify(figures),
      costDinars: costOf(figures),
    })
    .where('userId', '=', userId)
    .where('month', '=', month)
    .returning('id')
    .executeTakeFirstOrThrow();

  const title = { en: 'Your salary was paid', ar: 'صُرف راتبك' };
  await tellAsAssistant(context, [userId], {
    kind: 'payslip_paid',
    refId: id,
    title,
    body: monthText(month),
  });
}

export async function markPaid(
  context: WriteContext,
  input: InputOf<typeof endpoints.markPaid>,
): Promise<void> {
  const { tx, now, timeZone } = context;
  await lockPayroll(tx);
  if (input.userId) await requireSomeoneElse(context, input.userId);

  const due = (await payslipsOf(tx, dayOf(now, timeZone), input)).filter(({ status }) => status === 'issued');

  if (due.length === 0) throw refusal('nothing_to_pay');
  if (dinarsOf(due) !== input.dinars) throw refusal('figures_changed');

  for (const { id: userId, figures } of due) {
    if (figures) await freeze(context, userId, input.month, figures);
  }

  await recordAudit(context, 'payroll_paid', null, { ...input, payslips: due.length });
  await announcePay(
    tx,
    due.map(({ id }) => id),
  );
}
