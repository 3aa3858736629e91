import * as endpoints from '@studio/domain/reports/endpoints';
import type { Report } from '@studio/domain/reports/report';
import type { Feature } from '../../feature.ts';
import { route, type Route } from '../../http/route.ts';
import { attendanceReport } from './attendance.ts';
import { exportClientJourney, getClientJourney } from './clientJourney.ts';
import { exportSections, sectionsOf } from './exportReport.ts';
import { moneyReport } from './money.ts';
import { productionReport } from './production.ts';
import { promotionReport } from './promotion.ts';
import { salesReport } from './sales.ts';
import { scopeOf, type Scope } from './scope.ts';
import { subscribersReport } from './subscribers.ts';

function reportRoutes(name: endpoints.ReportName, workOut: (scope: Scope) => Promise<Report>): Route[] {
  return [
    route(endpoints.REPORTS[name].read, (context, { month }) => workOut(scopeOf(context, month))),

    route(endpoints.REPORTS[name].export, async (context, { month }) => {
      const report = await workOut(scopeOf(context, month));
      return exportSections(`${name}-${month}`, context.language, sectionsOf(report, month));
    }),
  ];
}

export const reports: Feature = {
  routes: [
    ...reportRoutes('production', productionReport),
    ...reportRoutes('subscribers', subscribersReport),
    ...reportRoutes('sales', salesReport),
    ...reportRoutes('promotion', promotionReport),
    ...reportRoutes('attendance', attendanceReport),
    ...reportRoutes('money', moneyReport),
    route(endpoints.getClientJourney, getClientJourney),
    route(endpoints.exportClientJourney, exportClientJourney),
  ],
};
