import * as endpoints from '@studio/domain/workload/endpoints';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { getWorkload, listUploadedVideos } from './readWorkload.ts';

export const workload: Feature = {
  routes: [
    route(endpoints.getWorkload, getWorkload),
    route(endpoints.listUploadedVideos, listUploadedVideos),
  ],
};
