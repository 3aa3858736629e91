import type { DeletionCheck } from '@studio/domain/trash/endpoints';
import type { RequestContext } from '../../context.ts';
import type { Refusal } from '../../http/refusals.ts';
import { route, type Route } from '../../http/route.ts';

/** Give it the function that the deletion itself asks, so that the two cannot disagree. */
export function deletionCheckRoute(
  endpoint: DeletionCheck,
  findObstacle: (context: RequestContext, id: string) => Promise<Refusal | undefined>,
): Route {
  return route(endpoint, async (context, { id }) => {
    const obstacle = await findObstacle(context, id);
    return { obstacle: obstacle?.bodyIn(context.language) ?? null };
  });
}
