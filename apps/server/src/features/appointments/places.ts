import type { Place } from '@studio/domain/places/place';
import type { Period } from '@studio/domain/time/calendar';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../../database/connect.ts';
import { placeOfStudio } from './settings.ts';

/** For the row of `appointments` in the surrounding query. */
export const placeOfAppointment = sql<Place | null>`case
  when appointments.lat is null then ${placeOfStudio}
  else json_build_object('lat', appointments.lat, 'lng', appointments.lng)
end`;

/** Where a photographer is confirmed to shoot in that period, away from the studio. */
export function placesOfShoots(
  db: Database,
  photographerId: string,
  { from, until }: Period,
): Promise<(Place & { name: string })[]> {
  return db
    .selectFrom('appointments')
    .select(['placeName as name', 'lat', 'lng'])
    .where('photographerId', '=', photographerId)
    .where('status', '<>', 'cancelled')
    .where('placeName', 'is not', null)
    .where('startsAt', '>=', from)
    .where('startsAt', '<', until)
    .$narrowType<{ name: NotNull; lat: NotNull; lng: NotNull }>()
    .execute();
}
