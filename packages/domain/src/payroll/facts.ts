import { z } from 'zod';
import type { Ruling } from '../attendance/endpoints.ts';
import type { Employment } from '../employment/employment.ts';
import { dollarRate, type DollarRate } from '../money/arithmetic.ts';
import type { Money } from '../money/money.ts';
import type { LeaveRecord } from '../requests/leave.ts';
import type { Day, Month } from '../time/calendar.ts';
import type { AdjustmentKind, Figures } from './lines.ts';

/** The settings that a payslip keeps from its issue, so that changing them later leaves it alone. */
export const terms = z.object({
  rate: dollarRate.nullable(),
  overtimePercent: z.int(),
  leaveDays: z.int(),
});
export type Terms = z.infer<typeof terms>;

export interface Salary {
  fromMonth: Month;
  base: Money;
  /** Hundredths of a percent: 3% is 300. */
  commissionBasisPoints: number;
}

export interface WorkedDay {
  day: Day;
  shiftMinutes: number;
  lateMinutes: number;
  overtimeMinutes: number;
  ruling: Ruling | null;
}

export interface Collection extends Money {
  paidOn: Day;
  rate: DollarRate;
}

export interface PaidOutAdvance extends Money {
  id: string;
  paidOutOn: Day;
}

interface Adjustment extends Money {
  id: string;
  month: Month;
  kind: AdjustmentKind;
  reason: string;
  authorName: string;
}

interface IssuedPayslip {
  month: Month;
  terms: Terms;
  /** Set when it is paid, and never changed. */
  figures: Figures | null;
}

/** All that bears on one person's pay, in any month. Each list is in date order. */
export interface PayFacts extends Employment, LeaveRecord {
  salaries: Salary[];
  attendance: WorkedDay[];
  adjustments: Adjustment[];
  collections: Collection[];
  advances: PaidOutAdvance[];
  issued: IssuedPayslip[];
  /** For a payslip that has not been issued. */
  todaysTerms: Terms;
  workingDaysOfYear(year: number): Day[];
}

/** What one month's pay is measured by. */
export interface PayMonth extends Salary, Terms {
  month: Month;
  workingDays: Day[];
}
