import * as endpoints from '@studio/domain/requests/endpoints';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import { cancelRequest, decideRequest, payOutAdvance, reopenRequest } from './changeRequest.ts';
import { adjustLeaveBalance, getLeaveBalance } from './leaveBalance.ts';
import { getRequest, listRequests } from './readRequests.ts';
import { getAdvanceLimit, requestAdvance } from './requestAdvance.ts';
import { requestException } from './requestException.ts';
import { enterPastLeave, requestLeave } from './requestLeave.ts';

export const requests: Feature = {
  routes: [
    route(endpoints.listRequests, listRequests),
    route(endpoints.getRequest, getRequest),
    route(endpoints.getAdvanceLimit, getAdvanceLimit),
    route(endpoints.getLeaveBalance, getLeaveBalance),
    writeRoute(endpoints.requestLeave, requestLeave),
    writeRoute(endpoints.requestAdvance, requestAdvance),
    writeRoute(endpoints.requestException, requestException),
    writeRoute(endpoints.enterPastLeave, enterPastLeave),
    writeRoute(endpoints.decideRequest, decideRequest),
    writeRoute(endpoints.reopenRequest, reopenRequest),
    writeRoute(endpoints.cancelRequest, cancelRequest),
    writeRoute(endpoints.payOutAdvance, payOutAdvance),
    writeRoute(endpoints.adjustLeaveBalance, adjustLeaveBalance),
  ],
};
