import { GRANTED, REQUEST_NAMES, VERDICT_NAMES } from '@studio/domain/requests/request';
import type { Selectable } from 'kysely';
import type { WriteContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import type { DB } from '../../database/tables.ts';
import { dayText, lineOf } from '../../language/phrases.ts';
import { recordArrival } from '../attendance/recordArrival.ts';
import { announceStaffRecord } from '../employment/access.ts';
import { payHandlersOf, tellAsAssistant } from '../employment/assistant.ts';
import { readEmployee } from '../employment/employees.ts';
import { staffWithRole } from '../people/directory.ts';

type StoredRequest = Selectable<DB['requests']>;

/** The executive director, unless there is none or the request is their own: then the other managers. */
async function decidersFor(db: Database, userId: string): Promise<string[]> {
  const { directorId } = await db.selectFrom('company').select('directorId').executeTakeFirstOrThrow();
  const managers = (await staffWithRole(db, 'management')).filter((manager) => manager !== userId);

  return directorId && managers.includes(directorId) ? [directorId] : managers;
}

/** Checks the person in as of the moment when they asked. Other requests have no shift. */
async function checkInByException(context: WriteContext, request: StoredRequest): Promise<void> {
  const { userId, createdAt, firstDay, shiftStartsAt, shiftEndsAt, lat, lng } = request;
  if (!shiftStartsAt || !shiftEndsAt) return;

  const shift = { day: firstDay, shiftStartsAt, shiftEndsAt };
  await recordArrival(context, { userId, at: createdAt, shift, source: 'exception', lat, lng });
}

/** Carries out a request's new verdict, and tells the person and whoever must act next. */
export async function actOnVerdict(context: WriteContext, request: StoredRequest): Promise<void> {
  const { tx } = context;
  const { id: refId, userId, kind, verdict } = request;
  const isByAssistant = request.decidedById === null;

  await tellAsAssistant(context, [userId], {
    kind: isByAssistant ? 'verdict' : 'request_decided',
    refId,
    tellsActor: isByAssistant,
    title: VERDICT_NAMES[verdict],
    body: lineOf(REQUEST_NAMES[kind], dayText(request.firstDay)),
  });

  const body = lineOf((await readEmployee(tx, userId)).name, REQUEST_NAMES[kind]);
  if (verdict === 'referred') {
    const title = { en: 'A request needs your decision', ar: 'طلب ينتظر قرارك' };
    await tellAsAssistant(context, await decidersFor(tx, userId), { kind: 'referral', refId, title, body });
  }
  if (GRANTED.includes(verdict) && kind === 'advance') {
    const title = { en: 'An advance to pay out', ar: 'سلفة تنتظر الصرف' };
    await tellAsAssistant(context, await payHandlersOf(tx, userId), {
      kind: 'advance_to_pay',
      refId,
      title,
      body,
    });
  }
  if (GRANTED.includes(verdict)) await checkInByException(context, request);

  await announceStaffRecord(tx, 'requests', userId);
}
