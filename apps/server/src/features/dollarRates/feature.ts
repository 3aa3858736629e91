import * as endpoints from '@studio/domain/dollarRates/endpoints';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import { addRate, chooseSalesDepartment, getTodaysRates, listRates } from './rates.ts';

export const dollarRates: Feature = {
  routes: [
    route(endpoints.getTodaysRates, getTodaysRates),
    route(endpoints.listRates, listRates),
    writeRoute(endpoints.addRate, addRate),
    writeRoute(endpoints.chooseSalesDepartment, chooseSalesDepartment),
  ],
};
