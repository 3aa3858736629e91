import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useProvided } from '../useProvided.ts';
import { Text } from './Text.tsx';
import { radius, space, useColors } from './theme.ts';

const SHOWN_FOR_MS = 3000;
const ABOVE_FLOATING_BAR = 96;

const ToastContext = createContext<((message: string) => void) | undefined>(undefined);
const ShownMessage = createContext('');

/** For a short "that worked" where the screen does not show it by itself. */
export function useToast(): (message: string) => void {
  return useProvided(ToastContext);
}

/** A sheet is a window of its own above the app's, so it draws the toast too. */
export function Toast(): ReactElement | null {
  const colors = useColors();
  const bottom = useSafeAreaInsets().bottom + ABOVE_FLOATING_BAR;
  const message = use(ShownMessage);
  if (!message) return null;

  return (
    <KeyboardStickyView style={[styles.toast, { bottom, backgroundColor: colors.text }]}>
      <Text variant="secondary" weight="medium" color="canvas" centered>
        {message}
      </Text>
    </KeyboardStickyView>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState('');

  useEffect(() => {
    if (!message) return undefined;

    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => setMessage(''), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      <ShownMessage value={message}>
        {children}
        <Toast />
      </ShownMessage>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    pointerEvents: 'none',
  },
});
