import * as endpoints from '@studio/domain/payments/endpoints';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import { serveGatewayRoutes } from './gatewayRoutes.ts';
import { getPayment, listPayments } from './readPayments.ts';
import { recheckPayment, recheckPendingPayments } from './recheckPayments.ts';
import { startPayment } from './startPayment.ts';
import { trashedPayment, trashPayment } from './trashPayment.ts';

export const payments: Feature = {
  routes: [
    route(endpoints.listPayments, listPayments),
    route(endpoints.getPayment, getPayment),
    route(endpoints.startPayment, startPayment),
    route(endpoints.recheckPayment, recheckPayment),
    writeRoute(endpoints.trashPayment, trashPayment),
  ],
  rawRoutes: serveGatewayRoutes,
  jobs: [recheckPendingPayments],
  trashKinds: [trashedPayment],
};
