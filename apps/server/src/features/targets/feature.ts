import * as endpoints from '@studio/domain/targets/endpoints';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import { listTargets, setTarget } from './targets.ts';

export const targets: Feature = {
  routes: [route(endpoints.listTargets, listTargets), writeRoute(endpoints.setTarget, setTarget)],
};
