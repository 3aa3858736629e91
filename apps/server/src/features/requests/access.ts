import type { Named } from '@studio/domain/api/fields';
import { HR_ROLES, OVERSEER_ROLES, PAY_ROLES } from '@studio/domain/employment/employment';
import { GRANTED } from '@studio/domain/requests/request';
import { dayOf } from '@studio/domain/time/calendar';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { hasRole, type Actor, type RequestContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import { namedBy } from '../../database/expressions.ts';
import type { DB } from '../../database/tables.ts';
import { recovered } from './advances.ts';

export type RequestRow = Selectable<DB['requests']> & {
  name: string;
  decidedBy: Named | null;
  recovered: number;
};

export type Reader = Pick<RequestContext, 'actor' | 'language' | 'now' | 'timeZone'>;

export function visibleRequests(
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
export function mayCancel(
  request: RequestRow,
  { actor, now, timeZone }: Reader,
  decidesOwn: boolean,
): boolean {
  const isOwn = request.userId === actor.id;
  const mayOversee = !isOwn || decidesOwn;

  if (request.verdict === 'referred') return isOwn;
  if (!GRANTED.includes(request.verdict) || request.kind === 'zone_exception') return false;

  if (request.kind === 'leave') {
    const hasBegun = request.firstDay <= dayOf(now, timeZone);
    return (isOwn && !hasBegun) || (mayOversee && hasRole(actor, HR_ROLES));
  }

  if (request.recovered > 0) return false;
  return (isOwn && !request.paidOutOn) || (mayOversee && hasRole(actor, PAY_ROLES));
}
