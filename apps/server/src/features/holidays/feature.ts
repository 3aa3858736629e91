import * as endpoints from '@studio/domain/holidays/endpoints';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import { addHoliday, listHolidays, removeHoliday } from './holidays.ts';

export const holidays: Feature = {
  routes: [
    route(endpoints.listHolidays, listHolidays),
    writeRoute(endpoints.addHoliday, addHoliday),
    writeRoute(endpoints.removeHoliday, removeHoliday),
  ],
};
