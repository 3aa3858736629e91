import * as endpoints from '@studio/domain/protocolTasks/endpoints';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import { tickProtocolStep } from './checklist.ts';
import { reportOverdueTasks } from './notices.ts';
import { getProtocolTask, listProtocolTasks } from './readTasks.ts';
import {
  createProtocolTask,
  trashedProtocolTask,
  trashProtocolTask,
  updateProtocolTask,
} from './saveTask.ts';

export const protocolTasks: Feature = {
  routes: [
    route(endpoints.listProtocolTasks, listProtocolTasks),
    route(endpoints.getProtocolTask, getProtocolTask),
    writeRoute(endpoints.createProtocolTask, createProtocolTask),
    writeRoute(endpoints.updateProtocolTask, updateProtocolTask),
    writeRoute(endpoints.tickProtocolStep, tickProtocolStep),
    writeRoute(endpoints.trashProtocolTask, trashProtocolTask),
  ],
  jobs: [reportOverdueTasks],
  trashKinds: [trashedProtocolTask],
};
