import { createStaticNavigation, DefaultTheme, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useDirection } from '../language/language.ts';
import { fontFamily, typography, useColors, useScheme } from '../ui/theme.ts';
import { screens } from './screens.ts';

const rootStack = createNativeStackNavigator({
  screens,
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

export function Navigator(): ReactElement {
  return <Navigation theme={useNavigationTheme()} direction={useDirection()} />;
}
