import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from '../ui/ErrorBoundary.tsx';
import { FailedParts } from '../ui/FailedParts.tsx';

function ScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  const client = useQueryClient();

  // A saved reply may be what broke the screen, and would break it again.
  const forgetUnusedReplies = (): void => client.removeQueries({ type: 'inactive' });

  return <ErrorBoundary onRetry={forgetUnusedReplies}>{children}</ErrorBoundary>;
}

/** A screen that cannot be drawn fails alone, so the back button and the tabs still work. */
export function screenLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScreenBoundary>
      <FailedParts>{children}</FailedParts>
    </ScreenBoundary>
  );
}
