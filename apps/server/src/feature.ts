import type { FastifyInstance } from 'fastify';
import type { Runtime } from './context.ts';
import type { TrashKind } from './features/trash/moveToTrash.ts';
import type { Route } from './http/route.ts';
import type { Job } from './jobs/job.ts';
import type { MediaPurpose } from './media/purpose.ts';

/** All that one feature adds to the server. */
export interface Feature {
  routes: Route[];
  jobs?: Job[];
  mediaPurposes?: MediaPurpose[];
  trashKinds?: TrashKind[];
  /** For the rare address that is not JSON in and JSON out. It checks its own callers. */
  rawRoutes?: (app: FastifyInstance, runtime: Runtime) => void;
}
