import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useIsSaidAbove } from './FailedParts.tsx';
import { FailedState, NotLoaded, Skeleton, useErrorMessage } from './states.tsx';

export interface ShownQuery<Data> {
  data: Data | undefined;
  error: Error | null;
}

interface QueryViewProps<Data> {
  query: ShownQuery<Data>;
  children(data: Data): ReactNode;
  skeletonRows?: number;
}

/** Shows the data, even a saved copy whose refetch failed. With none, it shows the failure or a skeleton. */
export function QueryView<Data>({
  query: { data, error },
  children,
  skeletonRows,
}: QueryViewProps<Data>): ReactNode {
  const client = useQueryClient();
  const messageOf = useErrorMessage();
  const isSaidAbove = useIsSaidAbove(error && data === undefined ? messageOf(error) : undefined);

  // The parts of a screen tend to fail together, so one tap tries them all again.
  function retry(): void {
    void client.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' });
  }

  if (data !== undefined) return children(data);
  if (isSaidAbove) return <NotLoaded />;
  if (error) return <FailedState error={error} onRetry={retry} />;
  return <Skeleton rows={skeletonRows} />;
}
