import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { use, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { OfflineStrip } from './OfflineStrip.tsx';
import { Page, type PageProps } from './Page.tsx';
import { ScreenBanner } from './ScreenBanner.ts';
import { usePullToRefresh } from './usePullToRefresh.tsx';

interface ScreenProps extends Omit<PageProps, 'refreshControl'> {
  /** Left out on the four tabs, which share the shell's header. */
  title?: string;
  /** Shown in the header, opposite the back button. */
  headerAction?: ReactNode;
  /** Off for a form, where a pull would only get in the way. */
  canRefresh?: boolean;
}

export function Screen({ title, headerAction, canRefresh = true, ...page }: ScreenProps): ReactElement {
  const navigation = useNavigation();
  const banner = use(ScreenBanner);
  const client = useQueryClient();
  const refreshControl = usePullToRefresh(() => client.invalidateQueries());

  useLayoutEffect(() => {
    if (title !== undefined)
      navigation.setOptions({ title, headerRight: headerAction ? () => headerAction : undefined });
  }, [navigation, title, headerAction]);

  return (
    <>
      <OfflineStrip />
      {banner}
      <Page {...page} refreshControl={canRefresh ? refreshControl : undefined} />
    </>
  );
}
