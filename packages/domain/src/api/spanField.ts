import { z } from 'zod';
import { addDays } from '../time/calendar.ts';
import { day, explained } from './fields.ts';

const LONGEST_SPAN_DAYS = 120;

export const year = z.coerce.number<number>().int().min(2000).max(2099);

/** Add an input's other fields with `safeExtend`. */
export const span = z
  .object({ firstDay: day, lastDay: day })
  .refine(
    ({ firstDay, lastDay }) => firstDay <= lastDay,
    explained({ en: 'This is before the first day.', ar: 'هذا التاريخ يسبق اليوم الأول.' }, 'lastDay'),
  )
  .refine(
    ({ firstDay, lastDay }) => lastDay < addDays(firstDay, LONGEST_SPAN_DAYS),
    explained(
      {
        en: `Choose at most ${LONGEST_SPAN_DAYS} days at once.`,
        ar: `اختر ${LONGEST_SPAN_DAYS} يوماً كحد أقصى في المرة الواحدة.`,
      },
      'lastDay',
    ),
  );
