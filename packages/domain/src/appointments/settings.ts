import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { noInput, noOutput } from '../api/fields.ts';
import { STAFF_ROLES } from '../people/roles.ts';
import { place } from '../places/place.ts';
import { timeOfDay } from '../time/timeOfDay.ts';

export const MAX_SLOTS_A_DAY = 12;

const MIN_SLOT_MINUTES = 15;
const MAX_SLOT_MINUTES = 12 * 60;
const MAX_NOTICE_HOURS = 14 * 24;

const bookingSettings = z.object({
  slotMinutes: z.int().min(MIN_SLOT_MINUTES).max(MAX_SLOT_MINUTES),
  slotTimes: z.array(timeOfDay).min(1).max(MAX_SLOTS_A_DAY),
  noticeHours: z.int().min(0).max(MAX_NOTICE_HOURS),
  studioPlace: place.nullable(),
});

export type BookingSettings = z.infer<typeof bookingSettings>;

export const getBookingSettings = endpoint({
  method: 'GET',
  path: '/booking-settings',
  summary: "Read the slots, the notice and the studio's place",
  roles: STAFF_ROLES,
  topics: ['appointments'],
  input: noInput,
  output: bookingSettings,
});

export const updateBookingSettings = endpoint({
  method: 'PUT',
  path: '/booking-settings',
  summary: 'Change the booking settings. Appointments that exist keep their times',
  roles: ['management'],
  topics: ['appointments'],
  input: bookingSettings,
  output: noOutput,
});
