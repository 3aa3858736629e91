import type { StaffPolicy } from '@studio/domain/employment/endpoints';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import { announceCompany } from '../company/access.ts';
import { lockPayroll } from './access.ts';
import { refusal } from './refusals.ts';

export function readStaffPolicy(db: Database): Promise<StaffPolicy> {
  return db
    .selectFrom('staffPolicy')
    .select(['startDay', 'payday', 'overtimePercent', 'leaveDays'])
    .executeTakeFirstOrThrow();
}

export async function updateStaffPolicy(context: WriteContext, policy: StaffPolicy): Promise<void> {
  const { tx } = context;
  await lockPayroll(tx);
  const before = await readStaffPolicy(tx);

  const issued = await tx
    .selectFrom('payslips')
    .select('id')
    .where('issuedOn', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  if (issued && policy.startDay !== before.startDay) throw refusal('start_day_fixed');

  await tx.updateTable('staffPolicy').set(policy).execute();

  await recordAudit(context, 'staff_policy_changed', null, { from: before, to: policy });
  await announceCompany(tx);
}
