import type { ReactNode } from 'react';
import { isRefusal } from '../api/http.ts';
import { FailedState, Skeleton } from './states.tsx';

export interface ShownQuery<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
}

interface QueryViewProps<Data> {
  query: ShownQuery<Data>;
  children(data: Data): ReactNode;
  skeletonRows?: number;
}

/** A saved copy is shown through any failure, except when the server says that it may no longer be seen. */
export function QueryView<Data>({
  query: { data, error, refetch },
  children,
  skeletonRows,
}: QueryViewProps<Data>): ReactNode {
  if (data !== undefined && !isRefusal(error)) return children(data);
  if (error) return <FailedState error={error} onRetry={() => void refetch()} />;
  return <Skeleton rows={skeletonRows} />;
}
