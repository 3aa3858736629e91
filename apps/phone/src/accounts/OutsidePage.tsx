import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useColors } from '../ui/index.ts';
import { Page, type PageProps } from '../ui/Page.tsx';

/** A page that comes before the navigator, and so has no header to keep it clear of the status bar. */
export function OutsidePage({ children, footer }: Pick<PageProps, 'children' | 'footer'>): ReactElement {
  const paddingTop = useSafeAreaInsets().top + space.lg;

  return (
    <View style={{ flex: 1, paddingTop, backgroundColor: useColors().canvas }}>
      <Page footer={footer}>{children}</Page>
    </View>
  );
}
