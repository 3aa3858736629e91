import type { ReactElement } from 'react';
import { useTappedPush } from '../features/push/useTappedPush.ts';
import { LanguageContext } from '../language/language.ts';
import { ErrorBoundary } from '../ui/ErrorBoundary.tsx';
import { AccountScope } from './AccountScope.tsx';
import { useSavedAccounts } from './hooks.ts';
import { SignInScreen } from './SignInScreen.tsx';
import { useFarewells } from './useFarewells.ts';

export function AccountGate(): ReactElement {
  const { accounts, activeId, language } = useSavedAccounts();
  const active = accounts.find((account) => account.id === activeId);
  const tapped = useTappedPush();
  const tappedPush = tapped?.accountKey === activeId ? tapped : undefined;
  useFarewells();

  return (
    <LanguageContext value={language}>
      <ErrorBoundary key={activeId}>
        {active ? (
          <AccountScope key={`${active.id} ${active.role}`} account={active} tappedPush={tappedPush} />
        ) : (
          <SignInScreen />
        )}
      </ErrorBoundary>
    </LanguageContext>
  );
}
