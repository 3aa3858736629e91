import { endpoint } from '../api/endpoint.ts';
import { instant, longText, noOutput } from '../api/fields.ts';
import { DECIDERS, oneAppointment } from './endpoints.ts';

export const requestPostponement = endpoint({
  method: 'POST',
  path: '/appointments/:appointmentId/postponement',
  summary: 'Ask for a later time. The present slot is kept until operations decides',
  roles: ['client'],
  topics: ['appointments'],
  input: oneAppointment.extend({ requestedStart: instant, reason: longText.default('') }),
  output: noOutput,
});

export const withdrawPostponement = endpoint({
  method: 'POST',
  path: '/appointments/:appointmentId/postponement/withdraw',
  summary: 'Take back a postponement that is not decided yet',
  roles: ['client'],
  topics: ['appointments'],
  input: oneAppointment,
  output: noOutput,
});

export const approvePostponement = endpoint({
  method: 'POST',
  path: '/appointments/:appointmentId/postponement/approve',
  summary: 'Move the appointment, if the time that the caller saw is still asked for and is free',
  roles: DECIDERS,
  topics: ['appointments', 'episodes', 'hospitality'],
  input: oneAppointment.extend({ requestedStart: instant }),
  output: noOutput,
});

export const rejectPostponement = endpoint({
  method: 'POST',
  path: '/appointments/:appointmentId/postponement/reject',
  summary: 'Keep the appointment as it was',
  roles: DECIDERS,
  topics: ['appointments'],
  input: oneAppointment.extend({ reason: longText.default('') }),
  output: noOutput,
});
