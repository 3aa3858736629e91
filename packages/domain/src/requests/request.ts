import { z } from 'zod';
import { day, id, instant, named } from '../api/fields.ts';
import type { Bilingual } from '../language/language.ts';
import { money } from '../money/money.ts';
import { place } from '../places/place.ts';

export const REQUEST_KINDS = ['leave', 'advance', 'zone_exception'] as const;
export type RequestKind = (typeof REQUEST_KINDS)[number];

export const REQUEST_NAMES: Record<RequestKind, Bilingual> = {
  leave: { en: 'Leave', ar: 'إجازة' },
  advance: { en: 'Advance', ar: 'سلفة' },
  zone_exception: { en: 'Zone exception', ar: 'استثناء موقع' },
};

export const verdict = z.enum(['auto_approved', 'referred', 'approved', 'rejected', 'cancelled']);
export type Verdict = z.infer<typeof verdict>;

export const GRANTED: readonly Verdict[] = ['auto_approved', 'approved'];
export const GRANTED_OR_WAITING: readonly Verdict[] = [...GRANTED, 'referred'];

export const VERDICT_NAMES: Record<Verdict, Bilingual> = {
  auto_approved: { en: 'Approved automatically', ar: 'موافقة تلقائية' },
  referred: { en: 'Referred to the director', ar: 'أُحيل إلى المدير التنفيذي' },
  approved: { en: 'Approved', ar: 'تمت الموافقة' },
  rejected: { en: 'Rejected', ar: 'مرفوض' },
  cancelled: { en: 'Cancelled', ar: 'ملغى' },
};

export type RequestNoticeKind =
  'verdict' | 'referral' | 'request_decided' | 'advance_to_pay' | 'advance_paid_out';

/** For HR, another person's advance comes without its amounts and without any text, which could name them. */
export const staffRequest = z.object({
  id,
  person: named,
  kind: z.enum(REQUEST_KINDS),
  verdict,
  createdAt: instant,
  note: z.string().nullable(),
  /** The assistant's. Leave that HR entered has none. */
  reason: z.string().nullable(),
  decidedBy: named.nullable(),
  decisionNote: z.string().nullable(),
  firstDay: day,
  lastDay: day,
  place: place.nullable(),
  advance: money.nullable(),
  /** What paid payslips have not yet recovered of an advance that was paid out. */
  outstanding: money.nullable(),
  paidOutOn: day.nullable(),
  mayCancel: z.boolean(),
});
export type StaffRequest = z.infer<typeof staffRequest>;
