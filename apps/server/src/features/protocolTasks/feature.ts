import * as endpoints from '@studio/domain/protocolTasks/endpoints';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import { tickProtocolStep } from './checklist.ts';
import { getProtocolTask, listProtocolTasks } from './readProtocolTasks.ts';
import { reportOverdueProtocolTasks } from './reportOverdueProtocolTasks.ts';
import { createProtocolTask, updateProtocolTask } from './saveProtocolTask.ts';
import { trashedProtocolTask, trashProtocolTask } from './trashProtocolTask.ts';

export const protocolTasks: Feature = {
  routes: [
    route(endpoints.listProtocolTasks, listProtocolTasks),
    route(endpoints.getProtocolTask, getProtocolTask),
    writeRoute(endpoints.createProtocolTask, createProtocolTask),
    writeRoute(endpoints.updateProtocolTask, updateProtocolTask),
    writeRoute(endpoints.tickProtocolStep, tickProtocolStep),
    writeRoute(endpoints.trashProtocolTask, trashProtocolTask),
  ],
  jobs: [reportOverdueProtocolTasks],
  trashKinds: [trashedProtocolTask],
};
