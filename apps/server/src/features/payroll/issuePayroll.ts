import { isEmployedIn } from '@studio/domain/employment/employment';
import type { PersonMonth } from '@studio/domain/employment/endpoints';
import { latestMonthToIssue } from '@studio/domain/payroll/payday';
import { workOutPay } from '@studio/domain/payroll/workOutPay';
import { dayOf, type Month } from '@studio/domain/time/calendar';
import { monthSpan } from '@studio/domain/time/spans';
import { sql } from 'kysely';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { ChangeContext, WriteContext } from '../../context.ts';
import { notFound } from '../../http/refusals.ts';
import { lineOf, monthText } from '../../language/phrases.ts';
import { lockPayroll, requireSomeoneElse } from '../employment/access.ts';
import { payHandlersOf, tellAsAssistant } from '../employment/assistant.ts';
import { employees, readEmployee, type Employee } from '../employment/employees.ts';
import { readStaffPolicy } from '../employment/policy.ts';
import { announcePay } from './access.ts';
import { loadFacts, termsOn, type Payee } from './loadFacts.ts';
import { refusal } from './refusals.ts';

/** The latest run also looks at those who have left, since a correction may be owed to them. */
async function peopleWithoutPayslip({ tx, now, timeZone }: ChangeContext, month: Month): Promise<Employee[]> {
  const { firstDay, lastDay } = monthSpan(month);
  const { payday } = await readStaffPolicy(tx);
  const issued = tx
    .selectFrom('payslips')
    .select('userId')
    .where('month', '=', month)
    .where('issuedOn', 'is not', null);
  const people = tx
    .selectFrom(employees)
    .selectAll()
    .where('countsFrom', '<=', lastDay)
    .where('id', 'not in', issued);

  if (month >= latestMonthToIssue(dayOf(now, timeZone), payday)) return people.execute();
  return people.where(sql<boolean>`coalesce(left_on, 'infinity') >= ${firstDay}`).execute();
}

function sendExplanation(
  context: ChangeContext,
  { userId, month }: PersonMonth,
  payslipId: string,
): Promise<void> {
  return tellAsAssistant(context, [userId], {
    kind: 'payslip_issued',
    refId: payslipId,
    tellsActor: true,
    title: { en: 'Your salary explanation is ready', ar: 'تفاصيل راتبك جاهزة' },
    body: lineOf(monthText(month), {
      en: 'Check each line, and dispute any that is wrong.',
      ar: 'راجع البنود، واعترض على ما تراه خاطئاً.',
    }),
  });
}

async function issue(
  context: ChangeContext,
  { id: userId, todaysTerms }: Payee,
  month: Month,
): Promise<void> {
  const issued = { issuedOn: dayOf(context.now, context.timeZone), terms: JSON.stringify(todaysTerms) };
  const { id } = await context.tx
    .insertInto('payslips')
    .values({ userId, month, ...issued })
    .onConflict((conflict) => conflict.columns(['userId', 'month']).doUpdateSet(issued))
    .returning('id')
    .executeTakeFirstOrThrow();

  await sendExplanation(context, { userId, month }, id);
}

async function hold(context: ChangeContext, { id: userId, name }: Payee, month: Month): Promise<void> {
  const newlyHeld = await context.tx
    .insertInto('payslips')
    .values({ userId, month })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!newlyHeld) return;

  await tellAsAssistant(context, await payHandlersOf(context.tx, userId), {
    kind: 'payslip_held',
    refId: newlyHeld.id,
    tellsActor: true,
    title: { en: 'A payslip is held', ar: 'قسيمة راتب معلّقة' },
    body: lineOf(name, monthText(month)),
  });
}

/** Issues each payslip that the month still lacks, so it is safe to run again. */
export async function issuePayroll(context: ChangeContext, { month }: { month: Month }): Promise<void> {
  const { tx, now, timeZone } = context;
  const today = dayOf(now, timeZone);
  await lockPayroll(tx);
  if (today <= monthSpan(month).lastDay) throw refusal('month_not_over');

  const issuedTo: string[] = [];
  for (const payee of await loadFacts(tx, today, await peopleWithoutPayslip(context, month))) {
    const pay = workOutPay(payee, month);
    const isEmployed = isEmployedIn(payee, month);

    if (typeof pay === 'string') {
      if (isEmployed) await hold(context, payee, month);
    } else if (isEmployed || pay.net.amount > 0) {
      await issue(context, payee, month);
      issuedTo.push(payee.id);
    }
  }
  if (issuedTo.length === 0) return;

  await recordAudit(context, 'payroll_issued', null, { month, payslips: issuedTo.length });
  await announcePay(tx, issuedTo);
}

export async function reissuePayslip(context: WriteContext, { userId, month }: PersonMonth): Promise<void> {
  const { tx } = context;
  await lockPayroll(tx);
  const { departmentId } = await readEmployee(tx, userId);
  const payslip = await tx
    .selectFrom('payslips')
    .selectAll()
    .where('userId', '=', userId)
    .where('month', '=', month)
    .executeTakeFirstOrThrow(notFound);

  await requireSomeoneElse(context, userId);
  if (!payslip.issuedOn || payslip.paidOn) throw refusal('nothing_to_pay');

  const terms = (await termsOn(tx, payslip.issuedOn))(departmentId);
  await tx
    .updateTable('payslips')
    .set({ terms: JSON.stringify(terms) })
    .where('id', '=', payslip.id)
    .execute();

  await recordAudit(context, 'payslip_reissued', payslip.id, { from: payslip.terms, to: terms });
  await sendExplanation(context, { userId, month }, payslip.id);
  await announcePay(tx, [userId]);
}
