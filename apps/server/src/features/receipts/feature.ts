import * as endpoints from '@studio/domain/receipts/endpoints';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import { issueReceipt } from './issueReceipt.ts';
import { getReceipt, listCredits, listReplaceableReceipts } from './readReceipts.ts';
import { trashedReceipt, trashReceipt } from './trashReceipt.ts';

export const receipts: Feature = {
  routes: [
    route(endpoints.listCredits, listCredits),
    route(endpoints.listReplaceableReceipts, listReplaceableReceipts),
    route(endpoints.getReceipt, getReceipt),
    writeRoute(endpoints.issueReceipt, issueReceipt),
    writeRoute(endpoints.trashReceipt, trashReceipt),
  ],
  trashKinds: [trashedReceipt],
};
