import type { ReactElement } from 'react';
import { EmptyState, Screen } from '../ui/index.ts';

export function InboxTab(): ReactElement {
  return (
    <Screen>
      <EmptyState />
    </Screen>
  );
}
