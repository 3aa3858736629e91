import type { InputOf, OutputOf } from '@studio/domain/api/endpoint';
import type { Page } from '@studio/domain/api/paging';
import { hasLeftBy, PAY_ROLES } from '@studio/domain/employment/employment';
import type * as endpoints from '@studio/domain/requests/endpoints';
import { GRANTED, type StaffRequest } from '@studio/domain/requests/request';
import { dayOf } from '@studio/domain/time/calendar';
import { hasRole, type RequestContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import { fetchPage, mapPage } from '../../database/paging.ts';
import { notFound } from '../../http/refusals.ts';
import { isSoleManager } from '../employment/access.ts';
import { readEmployee } from '../employment/employees.ts';
import { mayCancel, visibleRequests, type Reader, type RequestRow } from './access.ts';
import { awaitsPayingOut } from './advances.ts';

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
