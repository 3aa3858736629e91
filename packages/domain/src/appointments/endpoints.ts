import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import {
  created,
  day,
  derivedDay,
  derivedInstant,
  id,
  instant,
  longText,
  noInput,
  noOutput,
  shortText,
} from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';
import { MAX_EPISODES_AT_ONCE } from '../episodes/endpoints.ts';
import { place } from '../places/place.ts';
import { appointment } from './appointment.ts';

export const DECIDERS = ['operations', 'management'] as const;

const BOOKERS = ['client', ...DECIDERS] as const;
const READERS = [...BOOKERS, 'photographer', 'sales'] as const;

export const oneAppointment = z.object({ appointmentId: id });

const view = z.enum(['upcoming', 'past', 'to_confirm', 'postponements']);

export type AppointmentView = z.infer<typeof view>;

export const listAppointments = endpoint({
  method: 'GET',
  path: '/appointments',
  summary: 'List appointments by their start. Past and cancelled ones come latest first',
  roles: READERS,
  topics: ['appointments', 'episodes'],
  input: pageRequest.extend({ view: view.default('upcoming') }),
  output: pageOf(appointment),
});

export const listAgenda = endpoint({
  method: 'GET',
  path: '/appointments/agenda',
  summary: 'List the appointments that hold a slot on one day',
  roles: READERS,
  topics: ['appointments'],
  input: pageRequest.extend({ day }),
  output: pageOf(appointment),
});

export const countBookingRequests = endpoint({
  method: 'GET',
  path: '/appointments/counts',
  summary: 'Count what waits for operations to decide',
  roles: DECIDERS,
  topics: ['appointments'],
  input: noInput,
  output: z.object({ toConfirm: z.int(), postponements: z.int() }),
});

export const listFreeSlots = endpoint({
  method: 'GET',
  path: '/appointments/free-slots',
  summary: 'Suggest the nearest three days that have a free slot',
  roles: BOOKERS,
  topics: ['appointments', 'company'],
  input: z.object({ after: instant.optional() }),
  output: z.array(z.object({ day: derivedDay, starts: z.array(derivedInstant) })),
});

export const listUnpreparedEpisodes = endpoint({
  method: 'GET',
  path: '/appointments/unprepared-episodes',
  summary: 'List the episodes that have a shoot and are still in preparation, nearest shoot first',
  roles: ['preparer', ...DECIDERS],
  topics: ['episodes'],
  input: pageRequest,
  output: pageOf(z.object({ id, title: z.string(), clientName: z.string(), shootAt: instant })),
});

export const getAppointment = endpoint({
  method: 'GET',
  path: '/appointments/:appointmentId',
  summary: 'Read an appointment',
  roles: READERS,
  topics: ['appointments', 'episodes'],
  input: oneAppointment,
  output: appointment,
});

export const bookAppointment = endpoint({
  method: 'POST',
  path: '/appointments',
  summary: 'Book a slot, or ask for a custom time. Any time that operations books is held at once',
  roles: BOOKERS,
  topics: ['appointments'],
  input: z.object({
    id,
    clientId: id,
    startsAt: instant,
    isCustom: z.boolean().default(false),
    note: longText.default(''),
  }),
  output: created,
});

export const confirmAppointment = endpoint({
  method: 'PUT',
  path: '/appointments/:appointmentId/confirmation',
  summary: 'Confirm an appointment, or change the time, photographer, place or episodes of a confirmed one',
  roles: DECIDERS,
  topics: ['appointments', 'episodes', 'hospitality'],
  input: oneAppointment.extend({
    startsAt: instant,
    photographerId: id,
    /** Null for the studio. */
    location: z.object({ name: shortText, place }).nullable().default(null),
    episodeIds: z.array(id).max(MAX_EPISODES_AT_ONCE).default([]),
  }),
  output: noOutput,
});

export const cancelAppointment = endpoint({
  method: 'POST',
  path: '/appointments/:appointmentId/cancel',
  summary: 'Cancel an appointment, or decline a custom time',
  roles: BOOKERS,
  topics: ['appointments', 'episodes', 'hospitality'],
  input: oneAppointment.extend({ reason: longText.default('') }),
  output: noOutput,
});
