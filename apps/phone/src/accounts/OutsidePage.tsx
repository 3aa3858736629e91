import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useColors } from '../ui/index.ts';
import { Page } from '../ui/Page.tsx';

/** A page that comes before the navigator, and so has no header to keep it clear of the status bar. */
export function OutsidePage({ children }: { children: ReactNode }): ReactElement {
  const paddingTop = useSafeAreaInsets().top + space.lg;

  return (
    <View style={{ flex: 1, paddingTop, backgroundColor: useColors().canvas }}>
      <Page>{children}</Page>
    </View>
  );
}
