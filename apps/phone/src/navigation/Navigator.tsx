import {
  createStaticNavigation,
  DefaultTheme,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { markRead } from '@studio/domain/notifications/endpoints';
import { useEffect, useState, type ReactElement } from 'react';
import { useWrite } from '../api/queries.ts';
import type { TappedPush } from '../features/push/useTappedPush.ts';
import { useDirection } from '../language/language.ts';
import { fontFamily, typography, useColors, useScheme } from '../ui/theme.ts';
import { openNotification } from './openNotification.ts';
import { screenLayout } from './screenLayout.tsx';
import { screens } from './screens.ts';

const rootStack = createNativeStackNavigator({
  screens,
  screenLayout,
  screenOptions: ({ route }) => ({
    title: '',
    headerShown: route.name !== 'Shell',
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    headerTitleStyle: { fontFamily: fontFamily.semibold, fontSize: typography.heading.fontSize },
  }),
});
type RootStack = typeof rootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}

const Navigation = createStaticNavigation(rootStack);

function useNavigationTheme(): Theme {
  const { accent, canvas, text, hairline, danger } = useColors();
  const colors = {
    primary: accent,
    background: canvas,
    card: canvas,
    text,
    border: hairline,
    notification: danger,
  };

  return { ...DefaultTheme, dark: useScheme() === 'dark', colors };
}

export function Navigator({ tappedPush }: { tappedPush: TappedPush | undefined }): ReactElement {
  const navigation = useNavigationContainerRef();
  const { mutate: markAsRead } = useWrite(markRead);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || !tappedPush) return;
    const { kind, refId, finish } = tappedPush;

    openNotification(navigation, { kind, refId });
    markAsRead({ kind, refId });
    finish();
  }, [isReady, tappedPush, navigation, markAsRead]);

  return (
    <Navigation
      ref={navigation}
      onReady={() => setIsReady(true)}
      theme={useNavigationTheme()}
      direction={useDirection()}
    />
  );
}
