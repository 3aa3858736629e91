import type { ReactElement } from 'react';
import { QueryView } from './QueryView.tsx';
import { Screen } from './Screen.tsx';

/** Stands in for a screen that cannot be drawn until a read has answered. */
export function LoadingScreen({ title, error }: { title?: string; error: Error | null }): ReactElement {
  return (
    <Screen title={title}>
      <QueryView query={{ data: undefined, error }}>{() => null}</QueryView>
    </Screen>
  );
}
