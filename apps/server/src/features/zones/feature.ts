import * as endpoints from '@studio/domain/zones/endpoints';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import { deletionCheckRoute } from '../trash/deletionCheckRoute.ts';
import { obstacleToDeletingZone, trashedZone, trashZone } from './trashZone.ts';
import { listZones, saveZone } from './zones.ts';

export const zones: Feature = {
  routes: [
    route(endpoints.listZones, listZones),
    deletionCheckRoute(endpoints.checkZoneDeletion, ({ db }, id) => obstacleToDeletingZone(db, id)),
    writeRoute(endpoints.saveZone, saveZone),
    writeRoute(endpoints.trashZone, trashZone),
  ],
  trashKinds: [trashedZone],
};
