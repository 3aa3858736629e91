import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { day, id, instant } from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';
import { money } from '../money/money.ts';

export const AUDIT_AREAS = [
  'money',
  'access',
  'staff',
  'clients',
  'production',
  'office',
  'settings',
] as const;
export type AuditArea = (typeof AUDIT_AREAS)[number];

const auditEntry = z.object({
  id: z.int(),
  /** What was done, in the reader's language. */
  title: z.string(),
  /** The present name or number of the record that it was done to. */
  subject: z.string().nullable(),
  amount: money.nullable(),
  reason: z.string().nullable(),
  /** Null when the server acted by itself. */
  actorName: z.string().nullable(),
  at: instant,
});
export type AuditEntry = z.infer<typeof auditEntry>;

export const listAuditLog = endpoint({
  method: 'GET',
  path: '/audit-log',
  summary: 'List who did what, latest first',
  roles: ['management'],
  topics: ['trash'],
  input: pageRequest.extend({
    area: z.enum(AUDIT_AREAS).optional(),
    actorId: id.optional(),
    day: day.optional(),
  }),
  output: pageOf(auditEntry),
});
