import * as endpoints from '@studio/domain/employment/endpoints';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import { getEmployment, setEmployment } from './employments.ts';
import { findPersonMonth } from './findPersonMonth.ts';
import { readStaffPolicy, updateStaffPolicy } from './policy.ts';

export const employment: Feature = {
  routes: [
    route(endpoints.getStaffPolicy, ({ db }) => readStaffPolicy(db)),
    route(endpoints.getEmployment, getEmployment),
    route(endpoints.findPersonMonth, findPersonMonth),
    writeRoute(endpoints.updateStaffPolicy, updateStaffPolicy),
    writeRoute(endpoints.setEmployment, setEmployment),
  ],
};
