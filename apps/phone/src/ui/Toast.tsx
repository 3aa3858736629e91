import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useProvided } from '../useProvided.ts';
import { Text } from './Text.tsx';
import { radius, space, useColors } from './theme.ts';

const SHOWN_FOR_MS = 3000;
const ABOVE_FLOATING_BAR = 96;

const ToastContext = createContext<((message: string) => void) | undefined>(undefined);

/** For a short "that worked" where the screen does not show it by itself. */
export function useToast(): (message: string) => void {
  return useProvided(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState('');

  useEffect(() => {
    if (!message) return undefined;

    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => setMessage(''), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message ? (
        <View
          style={[styles.toast, { bottom: insets.bottom + ABOVE_FLOATING_BAR, backgroundColor: colors.text }]}
        >
          <Text variant="secondary" weight="medium" color="canvas" centered>
            {message}
          </Text>
        </View>
      ) : null}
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
