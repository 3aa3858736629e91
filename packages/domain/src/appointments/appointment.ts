import { z } from 'zod';
import { derivedInstant, id, instant, named } from '../api/fields.ts';
import { stage } from '../episodes/episode.ts';
import type { Stage } from '../episodes/stages.ts';
import type { Bilingual } from '../language/language.ts';
import { place } from '../places/place.ts';

/** The `refId` of each of these notifications is an appointment's id. */
export type AppointmentNoticeKind =
  | 'appointment_booked'
  | 'appointment_requested'
  | 'appointment_confirmed'
  | 'appointment_changed'
  | 'appointment_cancelled'
  | 'appointment_coming'
  | 'postponement_requested'
  | 'postponement_approved'
  | 'postponement_rejected'
  | 'postponement_withdrawn'
  | 'shoot_assigned'
  | 'shoot_unassigned';

const status = z.enum(['booked', 'custom_requested', 'confirmed', 'postpone_requested', 'cancelled']);

export type AppointmentStatus = z.infer<typeof status>;

/** No two appointments in these statuses overlap. */
export const HOLDS_SLOT: AppointmentStatus[] = ['booked', 'confirmed', 'postpone_requested'];

export const AWAITS_CONFIRMATION: AppointmentStatus[] = ['booked', 'custom_requested'];

export const MAY_BE_POSTPONED: AppointmentStatus[] = ['booked', 'confirmed'];

/** Only an episode in one of these stages can be linked to a shoot. */
export const NOT_YET_FILMED: Stage[] = ['prep', 'filming'];

export const THE_STUDIO: Bilingual = { en: 'The studio', ar: 'الاستوديو' };

export const appointment = z.object({
  id,
  clientId: id,
  clientName: z.string(),
  status,
  startsAt: instant,
  endsAt: derivedInstant,
  note: z.string(),
  /** Why it is being postponed, why that was rejected, or why it was cancelled. */
  reason: z.string(),
  requestedStart: instant.nullable(),
  photographer: named.nullable(),
  /** Null for the studio. */
  placeName: z.string().nullable(),
  /** Null for the studio while its place is not set. */
  place: place.nullable(),
  /** Those of the linked episodes that the caller may see. */
  episodes: z.array(z.object({ id, title: z.string(), stage, filmingStartedAt: instant.nullable() })),
});

export type Appointment = z.infer<typeof appointment>;
