import type { ReactElement } from 'react';
import { LanguageContext } from '../language/language.ts';
import { AccountScope } from './AccountScope.tsx';
import { useSavedAccounts } from './hooks.ts';
import { SignInScreen } from './SignInScreen.tsx';

export function AccountGate(): ReactElement {
  const { accounts, activeId, language } = useSavedAccounts();
  const active = accounts.find((account) => account.id === activeId);

  return (
    <LanguageContext value={language}>
      {active ? <AccountScope key={`${active.id} ${active.role}`} account={active} /> : <SignInScreen />}
    </LanguageContext>
  );
}
