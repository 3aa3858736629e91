import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { created, day, explained, id, instant, named, noInput, noOutput } from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';
import { dollarRate } from '../money/arithmetic.ts';

const ACCOUNTANTS = ['accounts', 'management'] as const;

const LOWEST_RATE = 100_00;
const HIGHEST_RATE = 20_000_00;

/** The refusal that a repeat with `isConfirmed` gets past. */
export const LARGE_RATE_CHANGE = 'large_rate_change';

// People quote rates for $100, and a first rate has no earlier one to be compared with.
const typedRate = dollarRate.refine(
  (rate) => rate >= LOWEST_RATE && rate <= HIGHEST_RATE,
  explained({
    en: 'Enter the dinars for one dollar, between 100 and 20,000.',
    ar: 'أدخل سعر الدولار الواحد بالدينار، بين 100 و20,000.',
  }),
);

const departmentRate = named.extend({ rate: dollarRate.nullable(), isSales: z.boolean() });
export type DepartmentRate = z.infer<typeof departmentRate>;

export const getTodaysRates = endpoint({
  method: 'GET',
  path: '/dollar-rates',
  summary: "Read each department's dollar rate for today",
  roles: ACCOUNTANTS,
  topics: ['dollarRates', 'company'],
  input: noInput,
  output: z.array(departmentRate),
});

export const listRates = endpoint({
  method: 'GET',
  path: '/departments/:departmentId/dollar-rates',
  summary: "List a department's dollar rates, latest first",
  roles: ACCOUNTANTS,
  topics: ['dollarRates'],
  input: pageRequest.extend({ departmentId: id }),
  output: pageOf(z.object({ id, rate: dollarRate, fromDay: day, setByName: z.string(), setAt: instant })),
});

export const addRate = endpoint({
  method: 'POST',
  path: '/departments/:departmentId/dollar-rates',
  summary: 'Add a dollar rate from a day on. A change above 10% needs `isConfirmed`',
  roles: ACCOUNTANTS,
  topics: ['dollarRates'],
  input: z.object({
    id,
    departmentId: id,
    rate: typedRate,
    fromDay: day,
    isConfirmed: z.boolean().default(false),
  }),
  output: created,
});

export const chooseSalesDepartment = endpoint({
  method: 'PUT',
  path: '/dollar-rates/sales-department',
  summary: 'Choose the department whose rate receipts and card payments use',
  roles: ACCOUNTANTS,
  topics: ['dollarRates'],
  input: z.object({ departmentId: id }),
  output: noOutput,
});
