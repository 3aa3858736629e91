import { sql } from 'kysely';

const userName = sql`(select name from users where users.id = user_id)`;
const clientName = sql`(select name from clients where clients.id = client_id)`;

/** Ids are unique across tables, so the first table that has an entry's record names it. */
export const subjectName = sql<string | null>`coalesce(
  (select title from episodes where id = audit_log.ref_id),
  (select name from users where id = audit_log.ref_id),
  (select name from clients where id = audit_log.ref_id),
  (select number from contracts where id = audit_log.ref_id),
  (select number from receipts where id = audit_log.ref_id),
  (select name from leads where id = audit_log.ref_id),
  (select name from departments where id = audit_log.ref_id),
  (select name from zones where id = audit_log.ref_id),
  (select name from visitors where id = audit_log.ref_id),
  (select name from guests where id = audit_log.ref_id),
  (select name from programs where id = audit_log.ref_id),
  (select name from campaigns where id = audit_log.ref_id),
  (select title from protocol_tasks where id = audit_log.ref_id),
  (select title from design_tasks where id = audit_log.ref_id),
  (select note from expenses where id = audit_log.ref_id),
  (select ${clientName} from payments where id = audit_log.ref_id),
  (select ${clientName} from appointments where id = audit_log.ref_id),
  (select ${clientName} from notes where id = audit_log.ref_id),
  (select ${userName} from attendance where id = audit_log.ref_id),
  (select ${userName} from requests where id = audit_log.ref_id),
  (select ${userName} from salaries where id = audit_log.ref_id),
  (select ${userName} from payslips where id = audit_log.ref_id),
  (select ${userName} from pay_adjustments where id = audit_log.ref_id),
  (select ${userName} from disputes where id = audit_log.ref_id),
  audit_log.details ->> 'handle',
  audit_log.details ->> 'name'
)`;
