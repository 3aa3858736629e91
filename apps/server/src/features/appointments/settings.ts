import type { BookingSettings } from '@studio/domain/appointments/settings';
import { ALL_ROLES } from '@studio/domain/people/roles';
import type { Place } from '@studio/domain/places/place';
import { sql } from 'kysely';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { WriteContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import { announce } from '../../live/announce.ts';

export const placeOfStudio = sql<Place | null>`(
  select json_build_object('lat', studio_lat, 'lng', studio_lng)
  from booking_settings where studio_lat is not null
)`;

export function readBookingSettings(db: Database): Promise<BookingSettings> {
  return db
    .selectFrom('bookingSettings')
    .select(['slotMinutes', 'slotTimes', 'noticeHours', placeOfStudio.as('studioPlace')])
    .executeTakeFirstOrThrow();
}

export async function updateBookingSettings(context: WriteContext, settings: BookingSettings): Promise<void> {
  const { slotMinutes, slotTimes, noticeHours, studioPlace } = settings;

  await context.tx
    .updateTable('bookingSettings')
    .set({
      slotMinutes,
      slotTimes: [...new Set(slotTimes)].sort(),
      noticeHours,
      studioLat: studioPlace?.lat ?? null,
      studioLng: studioPlace?.lng ?? null,
    })
    .execute();

  await recordAudit(context, 'booking_settings_changed', null, settings);
  await announce(context.tx, { topic: 'appointments' }, { roles: ALL_ROLES });
}
