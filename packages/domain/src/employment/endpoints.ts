import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { day, explained, id, month, named, noInput, noOutput } from '../api/fields.ts';
import { STAFF_ROLES } from '../people/roles.ts';
import { HR_ROLES } from './employment.ts';

const staffPolicy = z.object({
  /** Attendance and pay count from this day. Without one they count from the month of the first login. */
  startDay: day.nullable(),
  /** A day of the next month. It is never the 1st, since payslips are issued the day before. */
  payday: z.int().min(2).max(28),
  overtimePercent: z.int().min(100).max(500),
  leaveDays: z.int().min(0).max(120),
});
export type StaffPolicy = z.infer<typeof staffPolicy>;

export const personMonth = z.object({ userId: id, month });
export type PersonMonth = z.infer<typeof personMonth>;

export const getStaffPolicy = endpoint({
  method: 'GET',
  path: '/staff-policy',
  summary: 'Read the settings of attendance and pay',
  roles: STAFF_ROLES,
  topics: ['company'],
  input: noInput,
  output: staffPolicy,
});

export const updateStaffPolicy = endpoint({
  method: 'PUT',
  path: '/staff-policy',
  summary: 'Change the settings of attendance and pay',
  roles: ['management'],
  topics: ['company'],
  input: staffPolicy,
  output: noOutput,
});

export const getEmployment = endpoint({
  method: 'GET',
  path: '/employments/:userId',
  summary: "Read a person's zone, their first day, and any last day that HR entered",
  roles: HR_ROLES,
  topics: ['attendance', 'company', 'people'],
  input: z.object({ userId: id }),
  output: z.object({ zone: named.nullable(), joinedOn: day, leftOn: day.nullable() }),
});

export const setEmployment = endpoint({
  method: 'PUT',
  path: '/employments/:userId',
  summary: "Set a person's zone, and their first and last day",
  roles: HR_ROLES,
  topics: ['attendance'],
  input: z
    .object({ userId: id, zoneId: id.nullable(), joinedOn: day, leftOn: day.nullable() })
    .refine(
      ({ joinedOn, leftOn }) => leftOn === null || joinedOn <= leftOn,
      explained({ en: 'This is before the first day.', ar: 'هذا التاريخ يسبق يوم المباشرة.' }, 'leftOn'),
    ),
  output: noOutput,
});

export const findPersonMonth = endpoint({
  method: 'GET',
  path: '/person-months/:refId',
  summary: 'Find whose month a notification about attendance or pay belongs to',
  roles: STAFF_ROLES,
  topics: [],
  input: z.object({ refId: id }),
  output: personMonth,
});
