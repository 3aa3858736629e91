import type { Place } from '@studio/domain/places/place';
import { sql } from 'kysely';
import { placeOfStudio } from './settings.ts';

/** For the row of `appointments` in the surrounding query. */
export const placeOfAppointment = sql<Place | null>`case
  when appointments.lat is null then ${placeOfStudio}
  else json_build_object('lat', appointments.lat, 'lng', appointments.lng)
end`;
