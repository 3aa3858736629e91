import { randomUUID } from 'node:crypto';
import { render, screen } from '@testing-library/react-native/pure';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const apps = new Map<string, ReactElement>();

function everyApp() {
  return (
    <View>
      {[...apps].map(([id, app]) => (
        <View key={id} testID={id}>
          {app}
        </View>
      ))}
    </View>
  );
}

/** Testing Library delivers taps only to the tree that it rendered last, so all phones share one. */
export async function startApp(app: ReactElement) {
  const id = randomUUID();
  const draw = apps.size === 0 ? render : screen.rerender;
  apps.set(id, app);
  await draw(everyApp());

  return {
    container: screen.getByTestId(id),
    async stop() {
      apps.delete(id);
      await screen.rerender(everyApp());
    },
  };
}

export type RunningApp = Awaited<ReturnType<typeof startApp>>;
