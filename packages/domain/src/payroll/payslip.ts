import { z } from 'zod';
import { day, id, instant, month, named } from '../api/fields.ts';
import type { Bilingual } from '../language/language.ts';
import type { Day } from '../time/calendar.ts';
import { figures, payLine, type PayLine } from './lines.ts';

export type PayNoticeKind =
  | 'bonus'
  | 'deduction'
  | 'payslip_issued'
  | 'payslip_paid'
  | 'payslip_held'
  | 'heavy_deductions'
  | 'dispute'
  | 'dispute_answered';

const status = z.enum(['estimate', 'held', 'issued', 'paid']);
export type PayslipStatus = z.infer<typeof status>;

export const PAYSLIP_STATUS_NAMES: Record<PayslipStatus, Bilingual> = {
  estimate: { en: 'Estimate', ar: 'تقديري' },
  held: { en: 'Held', ar: 'معلّق' },
  issued: { en: 'Issued', ar: 'صادر' },
  paid: { en: 'Paid', ar: 'تم الصرف' },
};

const holdReason = z.enum(['no_salary', 'no_rate']);
export type HoldReason = z.infer<typeof holdReason>;

export const HOLD_EXPLANATIONS: Record<HoldReason, Bilingual> = {
  no_salary: {
    en: 'There is no salary for this month. Accounts sets it, under Salaries.',
    ar: 'لا يوجد راتب مسجّل لهذا الشهر. تحدده الحسابات من «الرواتب الأساسية».',
  },
  no_rate: {
    en: 'This needs a department with a dollar rate. Management sets the department, and accounts the rate.',
    ar: 'يلزم قسم له سعر دولار. الإدارة تحدد القسم، والحسابات تحدد السعر.',
  },
};

/** `id` and `name` are the person's. A held payslip has its reason in place of figures. */
export const payslip = named.extend({
  status,
  figures: figures.nullable(),
  holdReason: holdReason.nullable(),
  addedAfterPayment: z.array(payLine),
});
export type Payslip = z.infer<typeof payslip>;

export const disputeOutcome = z.enum(['upheld', 'rejected']);

export const dispute = z.object({
  id,
  person: named,
  month,
  /** The absence or late arrival that it is about, if any. Upholding it excuses that day. */
  day: day.nullable(),
  text: z.string(),
  createdAt: instant,
  outcome: disputeOutcome.nullable(),
  answer: z.string().nullable(),
  answeredBy: named.nullable(),
});
export type Dispute = z.infer<typeof dispute>;

export function disputableDays(lines: PayLine[]): { day: Day; kind: 'absence' | 'lateness' }[] {
  return lines.flatMap((line): ReturnType<typeof disputableDays> => {
    if (line.kind === 'absence') return line.days.map((absentOn) => ({ day: absentOn, kind: 'absence' }));
    if (line.kind === 'lateness') return line.days.map((late) => ({ day: late.day, kind: 'lateness' }));
    return [];
  });
}
