import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { LoadingScreen } from '../ui/index.ts';

interface LoadedFormProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  children(data: Data): ReactElement;
}

/** Holds a form back until its starting values are fresh, so that saving cannot bring old ones back. */
export function LoadedForm<Data>({ title, query, children }: LoadedFormProps<Data>): ReactElement {
  const { data, error, isFetching } = query;
  const [startingValues, setStartingValues] = useState<Data>();

  if (startingValues !== undefined) return children(startingValues);
  if (data !== undefined && !isFetching && !error) setStartingValues(data);

  return <LoadingScreen title={title} error={error} />;
}
