import type { Endpoint, OutputOf, RequestOf } from '@studio/domain/api/endpoint';
import type { Page } from '@studio/domain/api/paging';
import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { z } from 'zod';
import { useApi } from './api.ts';
import { Unreachable } from './http.ts';
import { queryKeyOf, refreshAfter } from './queryKeys.ts';

export type ListQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** A null input holds the read back. */
export function useRead<Declared extends Endpoint>(
  endpoint: Declared,
  input: RequestOf<Declared> | null,
): UseQueryResult<OutputOf<Declared>> {
  const api = useApi();

  return useQuery({
    queryKey: queryKeyOf(endpoint, input ?? { isHeldBack: true }),
    queryFn: input ? () => api.call(endpoint, input) : skipToken,
  });
}

function allItems<Item>({ pages }: InfiniteData<Page<Item>, unknown>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** A paged list, whose `data` is the items of every page that has been loaded. */
export function useList<Input extends z.ZodObject, Item>(
  endpoint: Endpoint<Input, z.ZodType<Page<Item>>>,
  input: z.input<Input>,
): ListQuery<Item> {
  const api = useApi();

  return useInfiniteQuery({
    queryKey: [...queryKeyOf(endpoint, input), 'pages'],
    queryFn: ({ pageParam }): Promise<Page<Item>> =>
      api.call(endpoint, { ...input, cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: allItems,
  });
}

/** Makes a write, then refreshes the reads that it touches. A refusal often means that they were stale. */
export function useCall<Declared extends Endpoint>(
  endpoint: Declared,
): (input: RequestOf<Declared>) => Promise<OutputOf<Declared>> {
  const api = useApi();
  const client = useQueryClient();
  const refresh = (): void =>
    refreshAfter(
      client,
      endpoint.topics.map((topic) => ({ topic })),
    );

  return async (input) => {
    try {
      const output = await api.call(endpoint, input);
      refresh();
      return output;
    } catch (error) {
      if (!(error instanceof Unreachable)) refresh();
      throw error;
    }
  };
}

/** `useCall` with its progress and its error. */
export function useWrite<Declared extends Endpoint>(
  endpoint: Declared,
): UseMutationResult<OutputOf<Declared>, Error, RequestOf<Declared>> {
  return useMutation({ mutationFn: useCall(endpoint) });
}
