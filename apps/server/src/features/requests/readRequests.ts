import type { InputOf, OutputOf } from '@studio/domain/api/endpoint';
import type { Named } from '@studio/domain/api/fields';
import type { Page } from '@studio/domain/api/paging';
import { hasLeftBy, HR_ROLES, OVERSEER_ROLES, PAY_ROLES } from '@studio/domain/employment/employment';
import type * as endpoints from '@studio/domain/requests/endpoints';
import { GRANTED, type StaffRequest } from '@studio/domain/requests/request';
import { dayOf } from '@studio/domain/time/calendar';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { hasRole, type Actor, type RequestContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import { namedBy } from '../../database/expressions.ts';
import { fetchPage, mapPage } from '../../database/paging.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';
import { isSoleManager } from '../employment/access.ts';
import { readEmployee } from '../employment/employees.ts';
import { awaitsPayingOut, recovered } from './advances.ts';

type RequestRow = Selectable<DB['requests']> & { name: string; decidedBy: Named | null; recovered: number };
type Reader = Pick<RequestContext, 'actor' | 'language' | 'now' | 'timeZone'>;

function visibleRequests(
  db: Database,
  actor: Actor,
): SelectQueryBuilder<DB, 'requests' | 'users', RequestRow> {
  const requests = db
    .selectFrom('requests')
    .innerJoin('users', 'users.id', 'requests.userId')
    .selectAll('requests')
    .select([
      'users.name',
      namedBy('users', 'requests.decidedById').as('decidedBy'),
      recovered.as('recovered'),
    ]);

  return hasRole(actor, OVERSEER_ROLES) ? requests : requests.where('userId', '=', actor.id);
}

/** A person takes back what has not happened yet. HR and accounts also undo what was entered by mistake. */
function mayCancel(request: RequestRow, { actor, now, timeZone }: Reader, decidesOwn: boolean): boolean {
  const isOwn = request.userId === actor.id;
  const mayOversee = !isOwn || decidesOwn;

  if (request.verdict === 'referred') return isOwn;
  if (!GRANTED.includes(request.verdict) || request.kind === 'zone_exception') return false;

  if (request.kind === 'leave') {
    return (isOwn && request.firstDay > dayOf(now, timeZone)) || (mayOversee && hasRole(actor, HR_ROLES));
  }
  return (
    (isOwn && !request.paidOutOn) || (mayOversee && hasRole(actor, PAY_ROLES) && request.recovered === 0)
  );
}

function toRequest(row: RequestRow, reader: Reader, decidesOwn: boolean): StaffRequest {
  const { actor, language } = reader;
  const { userId, name, lat, lng, amount, currency } = row;
  const request = {
    ...row,
    person: { id: userId, name },
    reason: language === 'ar' ? row.reasonAr : row.reasonEn,
    place: lat === null || lng === null ? null : { lat, lng },
    advance: null,
    outstanding: null,
    mayCancel: mayCancel(row, reader, decidesOwn),
  };
  if (amount === null || currency === null) return request;

  const maySeePay = userId === actor.id || hasRole(actor, PAY_ROLES);
  if (!maySeePay) return { ...request, note: null, reason: null, decisionNote: null };

  const isOwed = row.paidOutOn !== null && GRANTED.includes(row.verdict);
  return {
    ...request,
    advance: { amount, currency },
    outstanding: isOwed ? { amount: amount - row.recovered, currency } : null,
  };
}

export async function readRequest(db: Database, reader: Reader, requestId: string): Promise<StaffRequest> {
  const row = await visibleRequests(db, reader.actor)
    .where('requests.id', '=', requestId)
    .executeTakeFirstOrThrow(notFound);
  return toRequest(row, reader, await isSoleManager(db, reader.actor));
}

export async function getRequest(
  context: RequestContext,
  { requestId }: { requestId: string },
): Promise<OutputOf<typeof endpoints.getRequest>> {
  const { db, now, timeZone } = context;
  const request = await readRequest(db, context, requestId);
  const employee = await readEmployee(db, request.person.id);

  return { ...request, hasLeft: hasLeftBy(employee, dayOf(now, timeZone)) };
}

export async function listRequests(
  context: RequestContext,
  input: InputOf<typeof endpoints.listRequests>,
): Promise<Page<StaffRequest>> {
  const { db, actor } = context;
  const decidesOwn = await isSoleManager(db, actor);

  let query = visibleRequests(db, actor);
  if (input.userId) query = query.where('userId', '=', input.userId);
  if (input.kind) query = query.where('kind', '=', input.kind);
  if (input.verdict) query = query.where('verdict', '=', input.verdict);
  if (input.toPayOut) query = query.where(awaitsPayingOut);

  return mapPage(await fetchPage(query, input, ['requests.position'], 'desc'), (row) =>
    toRequest(row, context, decidesOwn),
  );
}
