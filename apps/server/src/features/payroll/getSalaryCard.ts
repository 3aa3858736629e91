import type { OutputOf } from '@studio/domain/api/endpoint';
import { PAY_ROLES } from '@studio/domain/employment/employment';
import type { PersonMonth } from '@studio/domain/employment/endpoints';
import type * as endpoints from '@studio/domain/payroll/endpoints';
import { paydayOf } from '@studio/domain/payroll/payday';
import { dayOf } from '@studio/domain/time/calendar';
import type { RequestContext } from '../../context.ts';
import { requireOwnOrRole } from '../employment/access.ts';
import { readStaffPolicy } from '../employment/policy.ts';
import { disputesOf } from './readDisputes.ts';
import { payslipsOf } from './readPayroll.ts';

export async function getSalaryCard(
  { db, actor, now, timeZone }: RequestContext,
  card: PersonMonth,
): Promise<OutputOf<typeof endpoints.getSalaryCard>> {
  requireOwnOrRole(actor, card.userId, PAY_ROLES);
  const [payslip = null] = await payslipsOf(db, dayOf(now, timeZone), card);

  return {
    payslip,
    payday: paydayOf(card.month, (await readStaffPolicy(db)).payday),
    disputes: await disputesOf(db, card),
  };
}
