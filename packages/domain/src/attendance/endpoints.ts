import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import {
  day,
  derivedDay,
  id,
  instant,
  longText,
  month,
  named,
  noInput,
  noOutput,
  searchText,
} from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';
import { HR_ROLES, OVERSEER_ROLES } from '../employment/employment.ts';
import { personMonth } from '../employment/endpoints.ts';
import { STAFF_ROLES } from '../people/roles.ts';
import { position } from '../places/place.ts';
import { timeOfDay } from '../time/timeOfDay.ts';
import { judgement } from './judgePosition.ts';

const MAX_OVERTIME_MINUTES = 16 * 60;
const ROLL_TOPICS = ['attendance', 'requests', 'company', 'people'] as const;

export type AttendanceNoticeKind =
  'late_warning' | 'late_deduction' | 'absence' | 'attendance_corrected' | 'overtime';

/** Someone who was due at work and never checked in is `missing`, until HR makes it `excused` or `absent`. */
const dayStatus = z.enum(['present', 'late', 'missing', 'leave', 'excused', 'absent', 'off']);
export type DayStatus = z.infer<typeof dayStatus>;

const ruling = z.enum(['excused', 'absent']);
export type Ruling = z.infer<typeof ruling>;

export const MATTERS = ['missing', 'overtime', 'late'] as const;
export type Matter = (typeof MATTERS)[number];

const attendanceDay = z.object({
  id: z.string(),
  userId: id,
  name: z.string(),
  day,
  status: dayStatus,
  isDayOff: z.boolean(),
  checkedInAt: instant.nullable(),
  checkedOutAt: instant.nullable(),
  source: z.enum(['phone', 'exception', 'hr']).nullable(),
  lateMinutes: z.int(),
  ruling: ruling.nullable(),
  reason: z.string().nullable(),
  /** The time worked past the shift's end. */
  extraMinutes: z.int(),
  /** What HR approved or entered. Null until HR has looked. */
  overtimeMinutes: z.int().nullable(),
});
export type AttendanceDay = z.infer<typeof attendanceDay>;

const totals = z.object({
  present: z.int(),
  late: z.int(),
  missing: z.int(),
  absent: z.int(),
  leave: z.int(),
  overtimeMinutes: z.int(),
});
export type AttendanceTotals = z.infer<typeof totals>;

const personDay = z.object({ userId: id, day });
const reason = longText.min(1);

export const getMyShift = endpoint({
  method: 'GET',
  path: '/attendance/my-shift',
  summary: "Read the caller's present shift and check-in. Null while the company has no zone",
  roles: STAFF_ROLES,
  topics: ['attendance', 'requests', 'company'],
  input: noInput,
  output: attendanceDay
    .pick({ day: true, status: true, checkedInAt: true, checkedOutAt: true, lateMinutes: true })
    .extend({
      shiftStartsAt: instant,
      shiftEndsAt: instant,
      /** The exception for this shift that management has still to decide. */
      waitingExceptionId: id.nullable(),
    })
    .nullable(),
});

export const checkIn = endpoint({
  method: 'POST',
  path: '/attendance/check-in',
  summary: "Judge the caller's position, and record a check-in if it is in a zone",
  roles: STAFF_ROLES,
  topics: ['attendance'],
  input: position,
  output: judgement,
});

export const checkOut = endpoint({
  method: 'POST',
  path: '/attendance/check-out',
  summary: "End the caller's present shift",
  roles: STAFF_ROLES,
  topics: ['attendance'],
  input: noInput,
  output: noOutput,
});

export const getAttendanceMonth = endpoint({
  method: 'GET',
  path: '/attendance/people/:userId/months/:month',
  summary: "Read a person's month up to today. Most staff may read only their own",
  roles: STAFF_ROLES,
  topics: ROLL_TOPICS,
  input: personMonth,
  output: z.object({
    name: z.string(),
    totals,
    days: z.array(attendanceDay),
    /** The latest day whose shift is over. */
    lastFinishedDay: derivedDay,
  }),
});

export const findAttendanceDay = endpoint({
  method: 'GET',
  path: '/attendance/records/:refId',
  summary: 'Find whose day a notification about attendance belongs to',
  roles: STAFF_ROLES,
  topics: [],
  input: z.object({ refId: id }),
  output: personDay,
});

export const getAttendanceToday = endpoint({
  method: 'GET',
  path: '/attendance/today',
  summary: "Count today's attendance, and what waits to be settled",
  roles: OVERSEER_ROLES,
  topics: ROLL_TOPICS,
  input: noInput,
  output: z.object({ totals, toSettle: z.object({ missing: z.int(), overtime: z.int() }) }),
});

export const listAttendanceOfDay = endpoint({
  method: 'GET',
  path: '/attendance/days/:day',
  summary: "List everybody's attendance on one day, by name",
  roles: OVERSEER_ROLES,
  topics: ROLL_TOPICS,
  input: pageRequest.extend({ day, status: dayStatus.optional() }),
  output: pageOf(attendanceDay),
});

export const listAttendanceTotals = endpoint({
  method: 'GET',
  path: '/attendance/months/:month',
  summary: "List everybody's totals for one month, by name",
  roles: OVERSEER_ROLES,
  topics: ROLL_TOPICS,
  input: pageRequest.extend({ month, search: searchText }),
  output: pageOf(named.extend(totals.shape)),
});

export const listDaysToSettle = endpoint({
  method: 'GET',
  path: '/attendance/to-settle',
  summary: "List this month's and last month's missing days, offered overtime or late arrivals, oldest first",
  roles: HR_ROLES,
  topics: ROLL_TOPICS,
  input: pageRequest.extend({ matter: z.enum(MATTERS) }),
  output: pageOf(attendanceDay),
});

export const ruleOnDay = endpoint({
  method: 'PUT',
  path: '/attendance/people/:userId/days/:day/ruling',
  summary: 'Excuse a late arrival or a missing day, confirm an absence, or take either back with null',
  roles: HR_ROLES,
  topics: ['attendance'],
  input: personDay.extend({ ruling: ruling.nullable(), reason }),
  output: noOutput,
});

export const enterTimes = endpoint({
  method: 'PUT',
  path: '/attendance/people/:userId/days/:day/times',
  summary: "Add a missed check-in, or correct a day's times",
  roles: HR_ROLES,
  topics: ['attendance'],
  input: personDay.extend({ arrival: timeOfDay, departure: timeOfDay.nullable(), reason }),
  output: noOutput,
});

export const setOvertime = endpoint({
  method: 'PUT',
  path: '/attendance/people/:userId/days/:day/overtime',
  summary: "Approve or enter a day's overtime. 0 declines it",
  roles: HR_ROLES,
  topics: ['attendance'],
  input: personDay.extend({ minutes: z.int().min(0).max(MAX_OVERTIME_MINUTES) }),
  output: noOutput,
});
