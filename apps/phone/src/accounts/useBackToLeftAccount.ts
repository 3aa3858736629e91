import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useAccounts, useSavedAccounts } from './hooks.ts';
import { usableAccounts } from './savedAccounts.ts';

/** The sign-in screen lies outside the navigator, so Android's back button would close the app. */
export function useBackToLeftAccount(): void {
  const { switchTo } = useAccounts();
  const saved = useSavedAccounts();
  const leftId = usableAccounts(saved).find(({ id }) => id === saved.leftId)?.id;

  useEffect(() => {
    if (!leftId || Platform.OS !== 'android') return undefined;

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      void switchTo(leftId);
      return true;
    });
    return () => subscription.remove();
  }, [leftId, switchTo]);
}
