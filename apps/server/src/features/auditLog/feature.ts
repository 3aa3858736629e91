import * as endpoints from '@studio/domain/auditLog/endpoints';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { listAuditLog } from './listAuditLog.ts';

export const auditLog: Feature = { routes: [route(endpoints.listAuditLog, listAuditLog)] };
