import { randomUUID } from 'node:crypto';
import type { Place } from '@studio/domain/places/place';
import { addWorkingDays } from '@studio/domain/time/workingDays';
import { bookAppointment } from '@studio/server/features/appointments/bookAppointment';
import { confirmAppointment } from '@studio/server/features/appointments/confirmAppointment';
import { requestPostponement } from '@studio/server/features/appointments/postponement';
import { readBookingSettings, updateBookingSettings } from '@studio/server/features/appointments/settings';
import { readWorkCalendar } from '@studio/server/features/company/workCalendar';
import type { Demo } from './demo.ts';
import { episodeIdOf } from './episodeIdOf.ts';
import { STUDIO_PLACE } from './studioPlace.ts';

interface Shoot {
  client: keyof Demo['clientIds'];
  inWorkingDays: number;
  hour: number;
  reaches: 'custom_requested' | 'booked' | 'confirmed' | 'postpone_requested';
  episode?: string;
  location?: { name: string; place: Place };
  note?: string;
}

const CAFE = { name: 'Abu Nuwas Street', place: { lat: 33.3128, lng: 44.4196 } };

const SHOOTS: Shoot[] = [
  { client: 'realty', inWorkingDays: 0, hour: 11, reaches: 'confirmed' },
  { client: 'cafe', inWorkingDays: 1, hour: 15, reaches: 'confirmed', episode: 'Oud night', location: CAFE },
  { client: 'academy', inWorkingDays: 2, hour: 9, reaches: 'confirmed', episode: 'Student success stories' },
  { client: 'motors', inWorkingDays: 2, hour: 13, reaches: 'booked', note: 'Two new models to film.' },
  {
    client: 'cafe',
    inWorkingDays: 3,
    hour: 11,
    reaches: 'postpone_requested',
    episode: 'Ramadan evenings teaser',
  },
  { client: 'cafe', inWorkingDays: 8, hour: 18, reaches: 'custom_requested', note: 'The terrace at sunset.' },
];

async function arrange(demo: Demo, shoot: Shoot): Promise<void> {
  const { client, inWorkingDays, hour, reaches, episode, location = null, note = '' } = shoot;
  const operations = demo.as(demo.people.operations, demo.at(-1, 16));
  const booker = client === 'cafe' ? demo.as(demo.people.client, demo.at(-1, 16)) : operations;
  const calendar = await readWorkCalendar(operations.tx);
  const startsAt = addWorkingDays(demo.at(0, hour), inWorkingDays, calendar);

  const { id: appointmentId } = await bookAppointment(booker, {
    id: randomUUID(),
    clientId: demo.clientIds[client],
    startsAt,
    isCustom: reaches === 'custom_requested',
    note,
  });
  if (reaches === 'custom_requested' || reaches === 'booked') return;

  const { photographer } = client === 'cafe' ? demo.people : demo.colleagues;
  const episodeIds = episode ? [await episodeIdOf(demo, episode)] : [];
  await confirmAppointment(operations, {
    appointmentId,
    startsAt,
    photographerId: photographer.id,
    location,
    episodeIds,
  });
  if (reaches === 'confirmed') return;

  const requestedStart = addWorkingDays(startsAt, 2, calendar);
  await requestPostponement(booker, {
    appointmentId,
    requestedStart,
    reason: 'The lanterns have not arrived.',
  });
}

export async function seedAppointments(demo: Demo): Promise<void> {
  const management = demo.as(demo.people.management, demo.at(-120, 9));
  await updateBookingSettings(management, {
    ...(await readBookingSettings(management.tx)),
    studioPlace: STUDIO_PLACE,
  });

  for (const shoot of SHOOTS) await arrange(demo, shoot);
}
