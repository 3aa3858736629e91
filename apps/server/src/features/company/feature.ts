import * as endpoints from '@studio/domain/company/endpoints';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import { deletionCheckRoute } from '../trash/deletionCheckRoute.ts';
import { createDepartment, listDepartments, renameDepartment } from './departments.ts';
import { obstacleToRemovingDepartment, removeDepartment } from './removeDepartment.ts';
import { getSettings, updateSettings } from './settings.ts';
import { stampPurpose } from './stamp.ts';

export const company: Feature = {
  routes: [
    route(endpoints.getSettings, getSettings),
    writeRoute(endpoints.updateSettings, updateSettings),
    route(endpoints.listDepartments, listDepartments),
    deletionCheckRoute(endpoints.checkDepartmentRemoval, ({ db }, id) =>
      obstacleToRemovingDepartment(db, id),
    ),
    writeRoute(endpoints.createDepartment, createDepartment),
    writeRoute(endpoints.renameDepartment, renameDepartment),
    writeRoute(endpoints.removeDepartment, removeDepartment),
  ],
  mediaPurposes: [stampPurpose],
};
