import * as endpoints from '@studio/domain/appointments/endpoints';
import * as postponement from '@studio/domain/appointments/postponement';
import * as settings from '@studio/domain/appointments/settings';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import { bookAppointment } from './bookAppointment.ts';
import { cancelAppointment } from './cancelAppointment.ts';
import { confirmAppointment } from './confirmAppointment.ts';
import {
  approvePostponement,
  rejectPostponement,
  requestPostponement,
  withdrawPostponement,
} from './postponement.ts';
import {
  countBookingRequests,
  getAppointment,
  listAgenda,
  listAppointments,
  listUnpreparedEpisodes,
} from './readAppointments.ts';
import { remindOfAppointments } from './remindOfAppointments.ts';
import { listFreeSlots } from './schedule.ts';
import { readBookingSettings, updateBookingSettings } from './settings.ts';

export const appointments: Feature = {
  routes: [
    route(endpoints.listAppointments, listAppointments),
    route(endpoints.listAgenda, listAgenda),
    route(endpoints.countBookingRequests, countBookingRequests),
    route(endpoints.listFreeSlots, listFreeSlots),
    route(endpoints.listUnpreparedEpisodes, listUnpreparedEpisodes),
    route(endpoints.getAppointment, getAppointment),
    writeRoute(endpoints.bookAppointment, bookAppointment),
    writeRoute(endpoints.confirmAppointment, confirmAppointment),
    writeRoute(endpoints.cancelAppointment, cancelAppointment),
    writeRoute(postponement.requestPostponement, requestPostponement),
    writeRoute(postponement.withdrawPostponement, withdrawPostponement),
    writeRoute(postponement.approvePostponement, approvePostponement),
    writeRoute(postponement.rejectPostponement, rejectPostponement),
    route(settings.getBookingSettings, ({ db }) => readBookingSettings(db)),
    writeRoute(settings.updateBookingSettings, updateBookingSettings),
  ],
  jobs: [remindOfAppointments],
};
