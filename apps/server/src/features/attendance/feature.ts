import * as endpoints from '@studio/domain/attendance/endpoints';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import { checkIn, checkOut } from './checkIn.ts';
import { getMyShift } from './presentShift.ts';
import {
  findAttendanceDay,
  getAttendanceMonth,
  getAttendanceToday,
  listAttendanceOfDay,
  listAttendanceTotals,
  listDaysToSettle,
} from './readAttendance.ts';
import { enterTimes, ruleOnDay, setOvertime } from './settleDay.ts';

export const attendance: Feature = {
  routes: [
    route(endpoints.getMyShift, getMyShift),
    route(endpoints.getAttendanceMonth, getAttendanceMonth),
    route(endpoints.findAttendanceDay, findAttendanceDay),
    route(endpoints.getAttendanceToday, getAttendanceToday),
    route(endpoints.listAttendanceOfDay, listAttendanceOfDay),
    route(endpoints.listAttendanceTotals, listAttendanceTotals),
    route(endpoints.listDaysToSettle, listDaysToSettle),
    writeRoute(endpoints.checkIn, checkIn),
    writeRoute(endpoints.checkOut, checkOut),
    writeRoute(endpoints.ruleOnDay, ruleOnDay),
    writeRoute(endpoints.enterTimes, enterTimes),
    writeRoute(endpoints.setOvertime, setOvertime),
  ],
};
