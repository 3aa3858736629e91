import * as endpoints from '@studio/domain/platformAccounts/endpoints';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import {
  addPlatformAccount,
  changePlatformAccount,
  listPlatformAccounts,
  removePlatformAccount,
  takePlatformPassword,
} from './platformAccounts.ts';

export const platformAccounts: Feature = {
  routes: [
    route(endpoints.listPlatformAccounts, listPlatformAccounts),
    writeRoute(endpoints.addPlatformAccount, addPlatformAccount),
    writeRoute(endpoints.changePlatformAccount, changePlatformAccount),
    writeRoute(endpoints.removePlatformAccount, removePlatformAccount),
    writeRoute(endpoints.takePlatformPassword, takePlatformPassword),
  ],
};
