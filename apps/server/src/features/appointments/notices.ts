import { THE_STUDIO, type AppointmentNoticeKind } from '@studio/domain/appointments/appointment';
import { inBothLanguages, type Bilingual } from '@studio/domain/language/language';
import { googleMapsLink } from '@studio/domain/places/place';
import { formatDateTime } from '@studio/domain/time/format';
import type { ChangeContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import { lineOf, timeText } from '../../language/phrases.ts';
import { nameOfClient } from '../clients/names.ts';
import { emailClient } from '../email/emailClient.ts';
import { notify } from '../notifications/notify.ts';
import { holdsRole, loginsOfClient } from '../people/directory.ts';
import type { AppointmentRow } from './access.ts';
import { placeOfAppointment } from './places.ts';

const TITLES: Record<AppointmentNoticeKind, Bilingual> = {
  appointment_booked: { en: 'Appointment booked', ar: 'تم حجز موعد' },
  appointment_requested: { en: 'A custom time was requested', ar: 'طلب موعد بوقت خاص' },
  appointment_confirmed: { en: 'Appointment confirmed', ar: 'تم تأكيد الموعد' },
  appointment_changed: { en: 'Appointment changed', ar: 'تغيّر الموعد' },
  appointment_cancelled: { en: 'Appointment cancelled', ar: 'أُلغي الموعد' },
  appointment_coming: { en: 'A shoot is coming up', ar: 'اقترب موعد التصوير' },
  postponement_requested: { en: 'Postponement requested', ar: 'طلب تأجيل موعد' },
  postponement_approved: { en: 'Appointment postponed', ar: 'تم تأجيل الموعد' },
  postponement_rejected: { en: 'The postponement was declined', ar: 'رُفض طلب التأجيل' },
  postponement_withdrawn: { en: 'The postponement request was withdrawn', ar: 'سُحب طلب التأجيل' },
  shoot_assigned: { en: 'A shoot was assigned to you', ar: 'أُسند إليك تصوير' },
  shoot_unassigned: { en: 'A shoot went to another photographer', ar: 'أُسند التصوير إلى مصوّر آخر' },
};

/** Empty before the appointment is confirmed, and once its photographer has left. */
export async function photographerOf(db: Database, { photographerId }: AppointmentRow): Promise<string[]> {
  return photographerId && (await holdsRole(db, photographerId, 'photographer')) ? [photographerId] : [];
}

export async function attendeesOf(db: Database, appointment: AppointmentRow): Promise<string[]> {
  return [...(await loginsOfClient(db, appointment.clientId)), ...(await photographerOf(db, appointment))];
}

export async function tellAbout(
  context: ChangeContext,
  people: string[],
  kind: AppointmentNoticeKind,
  { id, clientId, startsAt }: AppointmentRow,
): Promise<void> {
  const { tx, timeZone } = context;
  const body = lineOf(await nameOfClient(tx, clientId), timeText(startsAt, timeZone));

  await notify(context, people, { kind, refId: id, title: TITLES[kind], body });
}

export async function emailConfirmation(context: ChangeContext, appointment: AppointmentRow): Promise<void> {
  const { place } = await context.tx
    .selectFrom('appointments')
    .select(placeOfAppointment.as('place'))
    .where('id', '=', appointment.id)
    .executeTakeFirstOrThrow();

  const opening = { en: 'Your shoot is confirmed.', ar: 'تم تأكيد موعد تصويرك.' };
  const body = inBothLanguages((language) =>
    [
      opening[language],
      formatDateTime(appointment.startsAt, context.timeZone, language),
      appointment.placeName ?? THE_STUDIO[language],
      ...(place ? [googleMapsLink(place)] : []),
    ].join('\n'),
  );

  await emailClient(context, appointment.clientId, { subject: TITLES.appointment_confirmed, body });
}
