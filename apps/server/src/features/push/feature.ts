import * as endpoints from '@studio/domain/push/endpoints';
import type { Feature } from '../../feature.ts';
import { writeRoute } from '../../http/route.ts';
import { checkPushReceipts } from './checkPushReceipts.ts';
import { sendPushes } from './sendPushes.ts';
import { registerPushToken } from './tokens.ts';

export const push: Feature = {
  routes: [writeRoute(endpoints.registerPushToken, registerPushToken)],
  jobs: [sendPushes, checkPushReceipts],
};
