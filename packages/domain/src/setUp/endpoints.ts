import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { noInput } from '../api/fields.ts';

export const SET_UP_STEPS = ['company', 'zone', 'dollarRates', 'staff', 'salaries', 'studioPlace'] as const;
export type SetUpStep = (typeof SET_UP_STEPS)[number];

export const getSetUp = endpoint({
  method: 'GET',
  path: '/set-up',
  summary: 'List what the company has still to set up',
  roles: ['management'],
  topics: ['company', 'attendance', 'dollarRates', 'people', 'payroll', 'appointments'],
  input: noInput,
  output: z.object({ missing: z.array(z.enum(SET_UP_STEPS)) }),
});
