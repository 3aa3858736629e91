import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AccountGate } from './accounts/AccountGate.tsx';
import { openAccounts, type Accounts } from './accounts/accounts.ts';
import { AccountsContext } from './accounts/hooks.ts';
import { DeviceContext, type Device } from './device/device.ts';
import { FONTS } from './ui/fonts.ts';
import { ToastProvider } from './ui/Toast.tsx';

interface AppProps {
  serverUrl: string;
  device: Device;
}

export function App({ serverUrl, device }: AppProps): ReactElement | null {
  const [hasFonts, fontError] = useFonts(FONTS);
  const [accounts, setAccounts] = useState<Accounts>();

  useEffect(() => {
    void openAccounts(serverUrl.replace(/\/$/, ''), device).then(setAccounts);
  }, [serverUrl, device]);

  if (!accounts || !(hasFonts || fontError)) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceContext value={accounts.device}>
            <AccountsContext value={accounts}>
              <StatusBar />
              <ToastProvider>
                <AccountGate />
              </ToastProvider>
            </AccountsContext>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
