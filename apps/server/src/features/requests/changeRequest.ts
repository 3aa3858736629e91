import type { InputOf } from '@studio/domain/api/endpoint';
import { hasLeftBy } from '@studio/domain/employment/employment';
import type * as endpoints from '@studio/domain/requests/endpoints';
import type { StaffRequest, Verdict } from '@studio/domain/requests/request';
import { dayOf } from '@studio/domain/time/calendar';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import type { Tx } from '../../database/connect.ts';
import { announceStaffRecord, lockEmployee, lockPayroll, requireSomeoneElse } from '../employment/access.ts';
import { tellAsAssistant } from '../employment/assistant.ts';
import { readEmployee } from '../employment/employees.ts';
import { actOnVerdict } from './actOnVerdict.ts';
import { awaitsPayingOut } from './advances.ts';
import { readRequest } from './readRequests.ts';
import { refusal } from './refusals.ts';
import { countExceptions } from './requestException.ts';
import { requireFreeWorkingDays } from './requestLeave.ts';

/** Reads it again under its person's lock, since it may have changed during the wait. */
async function lockRequest(context: WriteContext, requestId: string): Promise<StaffRequest> {
  const { tx } = context;
  const { person } = await readRequest(tx, context, requestId);

  await lockEmployee(tx, person.id);
  return readRequest(tx, context, requestId);
}

async function setVerdict(
  context: WriteContext,
  requestId: string,
  verdict: Extract<Verdict, 'approved' | 'rejected' | 'cancelled'>,
  note: string,
): Promise<void> {
  const request = await context.tx
    .updateTable('requests')
    .set({ verdict, decidedById: context.actor.id, decisionNote: note })
    .where('id', '=', requestId)
    .returningAll()
    .executeTakeFirstOrThrow();

  await recordAudit(context, `request_${verdict}`, requestId, { reason: note });
  await actOnVerdict(context, request);
}

export async function decideRequest(
  context: WriteContext,
  { requestId, verdict, note }: InputOf<typeof endpoints.decideRequest>,
): Promise<void> {
  const request = await lockRequest(context, requestId);

  await requireSomeoneElse(context, request.person.id);
  if (request.verdict !== 'referred') throw refusal('already_decided');

  await setVerdict(context, requestId, verdict, note);
}

/** A rejection frees the request's days, so the person may have asked for them again. */
async function refuseIfAskedAgain(tx: Tx, request: StaffRequest): Promise<void> {
  const { kind, person } = request;

  if (kind === 'leave') await requireFreeWorkingDays(tx, person.id, request);
  if (kind === 'zone_exception' && (await countExceptions(tx, person.id, request)) > 0)
    throw refusal('exception_replaced');
}

export async function reopenRequest(
  context: WriteContext,
  { requestId }: { requestId: string },
): Promise<void> {
  const { tx } = context;
  const request = await lockRequest(context, requestId);

  await requireSomeoneElse(context, request.person.id);
  if (request.verdict !== 'rejected') throw refusal('not_rejected');
  await refuseIfAskedAgain(tx, request);

  const reopened = await tx
    .updateTable('requests')
    .set({ verdict: 'referred', decidedById: null, decisionNote: null })
    .where('id', '=', requestId)
    .returningAll()
    .executeTakeFirstOrThrow();

  await recordAudit(context, 'request_reopened', requestId);
  await actOnVerdict(context, reopened);
}

export async function cancelRequest(
  context: WriteContext,
  { requestId, reason }: InputOf<typeof endpoints.cancelRequest>,
): Promise<void> {
  await lockPayroll(context.tx);
  const request = await lockRequest(context, requestId);
  if (!request.mayCancel) throw refusal('cannot_cancel');

  await setVerdict(context, requestId, 'cancelled', reason);
}

export async function payOutAdvance(
  context: WriteContext,
  { requestId }: { requestId: string },
): Promise<void> {
  const { tx, now, timeZone } = context;
  const today = dayOf(now, timeZone);
  const { person } = await lockRequest(context, requestId);

  await requireSomeoneElse(context, person.id);
  if (hasLeftBy(await readEmployee(tx, person.id), today)) throw refusal('has_left');

  await tx
    .updateTable('requests')
    .set({ paidOutOn: today })
    .where('id', '=', requestId)
    .where(awaitsPayingOut)
    .returning('id')
    .executeTakeFirstOrThrow(() => refusal('nothing_to_pay_out'));

  await recordAudit(context, 'advance_paid_out', requestId);
  await tellAsAssistant(context, [person.id], {
    kind: 'advance_paid_out',
    refId: requestId,
    title: { en: 'Your advance was paid out', ar: 'صُرفت سلفتك' },
    body: { en: 'It will be deducted from your salary.', ar: 'ستُستقطع من راتبك.' },
  });
  await announceStaffRecord(tx, 'requests', person.id);
}
