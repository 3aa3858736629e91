import type { Endpoint } from '@studio/domain/api/endpoint';
import type { LiveEvent } from '@studio/domain/api/topics';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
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

/** Refetches the reads on screen that a change touches, and marks the others to refetch when they next show. */
export async function refreshAfter(client: QueryClient, events: LiveEvent[]): Promise<void> {
  const touched = {
    predicate: ({ queryKey }: { queryKey: QueryKey }) => events.some((event) => isTouchedBy(event, queryKey)),
  };

  // A first fetch that is under way may have been answered before the change, and invalidating keeps it.
  await client.cancelQueries(touched);
  await client.invalidateQueries(touched);
}
