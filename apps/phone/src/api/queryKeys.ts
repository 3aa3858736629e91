import type { Endpoint } from '@studio/domain/api/endpoint';
import type { LiveEvent } from '@studio/domain/api/topics';
import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import { z } from 'zod';

const endpointKey = z.tuple(
  [z.string(), z.record(z.string(), z.unknown()), z.array(z.string())],
  z.unknown(),
);

export function queryKeyOf({ path, topics }: Endpoint, input: Record<string, unknown>): QueryKey {
  return [path, input, topics];
}

function isTouchedBy({ topic, about = {} }: LiveEvent, queryKey: QueryKey): boolean {
  const key = endpointKey.safeParse(queryKey);
  if (!key.success) return false;

  const [, input, topics] = key.data;
  const namesAnotherRecord = Object.entries(about).some(
    ([name, id]) => input[name] !== undefined && input[name] !== id,
  );
  return topics.includes(topic) && !namesAnotherRecord;
}

/**
 * A fetch that is under way may have been answered before the change, so one more follows it. Cancelling it
 * instead would starve a slow network of answers while changes keep coming.
 */
async function refreshQuery(client: QueryClient, query: Query): Promise<void> {
  await Promise.allSettled([query.promise]);
  await client.invalidateQueries({ predicate: (candidate) => candidate === query }, { cancelRefetch: false });
}

/** Refetches the reads that are on screen, and marks the others to refetch when they next show. */
function refresh(client: QueryClient, queries: Query[]): void {
  for (const query of queries) {
    if (query.isActive() || query.state.fetchStatus !== 'idle') void refreshQuery(client, query);
    else query.invalidate();
  }
}

export function refreshAfter(client: QueryClient, events: LiveEvent[]): void {
  const predicate = ({ queryKey }: Query): boolean => events.some((event) => isTouchedBy(event, queryKey));
  refresh(client, client.getQueryCache().findAll({ predicate }));
}

export function refreshEverything(client: QueryClient): void {
  refresh(client, client.getQueryCache().getAll());
}
