import * as endpoints from '@studio/domain/visitors/endpoints';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import { checkOutVisitor, logVisitor, removeVisitor, renameVisitor, undoVisitorCheckOut } from './gate.ts';
import { visitorPhotoPurpose } from './photo.ts';
import { countVisitors, getVisitor, listVisitors } from './readVisitors.ts';

export const visitors: Feature = {
  routes: [
    route(endpoints.listVisitors, listVisitors),
    route(endpoints.countVisitors, countVisitors),
    route(endpoints.getVisitor, getVisitor),
    writeRoute(endpoints.logVisitor, logVisitor),
    writeRoute(endpoints.checkOutVisitor, checkOutVisitor),
    writeRoute(endpoints.undoVisitorCheckOut, undoVisitorCheckOut),
    writeRoute(endpoints.renameVisitor, renameVisitor),
    writeRoute(endpoints.removeVisitor, removeVisitor),
  ],
  mediaPurposes: [visitorPhotoPurpose],
};
