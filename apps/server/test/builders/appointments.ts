import { randomUUID } from 'node:crypto';
import type { RequestOf } from '@studio/domain/api/endpoint';
import { bookAppointment, confirmAppointment, getAppointment } from '@studio/domain/appointments/endpoints';
import { approvePostponement, requestPostponement } from '@studio/domain/appointments/postponement';
import type { Company } from '../startCompany.ts';
import { addClient, type TestClient } from './clients.ts';

/** Takes a time in Baghdad in 2027, such as '01-12 11:00'. */
export function baghdad(time: string) {
  return new Date(`2027-${time.replace(' ', 'T')}+03:00`).toISOString();
}

interface Details {
  client?: TestClient;
  startsAt?: string;
  isCustom?: boolean;
}

/** An appointment that its client asked for, on Tuesday 12 January at 11 AM unless the details say otherwise. */
export async function addAppointment(company: Company, details: Details = {}) {
  const { client = await addClient(company), startsAt = baghdad('01-12 11:00'), isCustom } = details;
  const operations = await company.hire('operations');
  const photographer = await company.hire('photographer');
  const appointmentId = randomUUID();

  await client.login.call(bookAppointment, { id: appointmentId, clientId: client.id, startsAt, isCustom });

  return {
    appointmentId,
    startsAt,
    client,
    operations,
    photographer,
    read: () => operations.call(getAppointment, { appointmentId }),
    confirm: (plan: Partial<RequestOf<typeof confirmAppointment>> = {}) =>
      operations.call(confirmAppointment, {
        appointmentId,
        startsAt,
        photographerId: photographer.id,
        ...plan,
      }),
    askToMove: (requestedStart: string) =>
      client.login.call(requestPostponement, { appointmentId, requestedStart }),
    approveMove: (requestedStart: string) =>
      operations.call(approvePostponement, { appointmentId, requestedStart }),
  };
}
