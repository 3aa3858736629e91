import * as endpoints from '@studio/domain/designTasks/endpoints';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import { designImagePurpose } from './images.ts';
import { getDesignTask, listDesignTasks } from './readDesignTasks.ts';
import { reportOverdueDesigns } from './reportOverdueDesigns.ts';
import { requestDesign, updateDesignTask } from './saveDesignTask.ts';
import { acceptDesign, deliverDesign, returnDesign } from './steps.ts';
import { trashDesignTask, trashedDesignTask } from './trashDesignTask.ts';

export const designTasks: Feature = {
  routes: [
    route(endpoints.listDesignTasks, listDesignTasks),
    route(endpoints.getDesignTask, getDesignTask),
    writeRoute(endpoints.requestDesign, requestDesign),
    writeRoute(endpoints.updateDesignTask, updateDesignTask),
    writeRoute(endpoints.deliverDesign, deliverDesign),
    writeRoute(endpoints.acceptDesign, acceptDesign),
    writeRoute(endpoints.returnDesign, returnDesign),
    writeRoute(endpoints.trashDesignTask, trashDesignTask),
  ],
  jobs: [reportOverdueDesigns],
  mediaPurposes: [designImagePurpose],
  trashKinds: [trashedDesignTask],
};
