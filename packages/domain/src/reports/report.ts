import { z } from 'zod';
import { derivedMonth } from '../api/fields.ts';
import { CURRENCIES } from '../money/money.ts';

const wording = z.object({ en: z.string(), ar: z.string() });

/** Always a whole number of its unit, so an average of 1.5 is 15 tenths. Null when there was nothing to measure. */
const measure = z.object({
  label: wording,
  /** Minutes of work never add up to days, since a working day is not 24 hours. */
  unit: z.enum(['count', 'percent', 'tenths', 'minutes', 'workMinutes', ...CURRENCIES]),
  amount: z.int().nullable(),
});
export type Measure = z.infer<typeof measure>;
export type Unit = Measure['unit'];

const breakdown = z.object({ title: wording, lines: z.array(measure) });
export type Breakdown = z.infer<typeof breakdown>;

/** The chosen month comes last, after the five before it. */
const trend = z.object({
  title: wording,
  unit: measure.shape.unit,
  months: z.array(z.object({ month: derivedMonth, amount: z.int() })),
});
export type Trend = z.infer<typeof trend>;

export const report = z.object({ trend, figures: z.array(measure), breakdowns: z.array(breakdown) });
export type Report = z.infer<typeof report>;
