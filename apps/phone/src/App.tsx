import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AccountGate } from './accounts/AccountGate.tsx';
import { AccountsProvider } from './accounts/AccountsProvider.tsx';
import type { Device } from './device/device.ts';
import { FONTS } from './ui/fonts.ts';
import { ToastProvider } from './ui/Toast.tsx';

interface AppProps {
  serverUrl: string;
  device: Device;
}

export function App({ serverUrl, device }: AppProps): ReactElement | null {
  const [hasFonts, fontError] = useFonts(FONTS);
  if (!hasFonts && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar />
          <AccountsProvider serverUrl={serverUrl.replace(/\/$/, '')} device={device}>
            <ToastProvider>
              <AccountGate />
            </ToastProvider>
          </AccountsProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
