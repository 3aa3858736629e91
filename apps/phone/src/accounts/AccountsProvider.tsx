import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { DeviceContext, type Device } from '../device/device.ts';
import { LanguageContext } from '../language/language.ts';
import { openAccounts, type Accounts } from './accounts.ts';
import { AccountsContext } from './hooks.ts';
import { UnreadableAccountsScreen } from './UnreadableAccountsScreen.tsx';

interface AccountsProviderProps {
  serverUrl: string;
  device: Device;
  children: ReactNode;
}

/** Holds its children back until the saved accounts have been read. */
export function AccountsProvider({
  serverUrl,
  device,
  children,
}: AccountsProviderProps): ReactElement | null {
  const [accounts, setAccounts] = useState<Accounts>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) void openAccounts(serverUrl, device).then(setAccounts, () => setHasFailed(true));
  }, [serverUrl, device, hasFailed]);

  if (hasFailed)
    return (
      <LanguageContext value={device.locale.phoneLanguage()}>
        <UnreadableAccountsScreen onRetry={() => setHasFailed(false)} />
      </LanguageContext>
    );
  if (!accounts) return null;

  return (
    <DeviceContext value={accounts.device}>
      <AccountsContext value={accounts}>{children}</AccountsContext>
    </DeviceContext>
  );
}
