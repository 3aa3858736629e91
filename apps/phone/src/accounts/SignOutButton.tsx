import type { ReactElement } from 'react';
import { Button, useConfirm } from '../ui/index.ts';
import { useAccounts } from './hooks.ts';
import type { SavedAccount } from './savedAccounts.ts';
import { useText } from './text.ts';

export function SignOutButton({ account }: { account: SavedAccount }): ReactElement {
  const t = useText();
  const confirm = useConfirm();
  const accounts = useAccounts();
  const { id, name, isSignedOut } = account;
  const label = t(isSignedOut ? 'remove' : 'signOut');

  async function signOut(): Promise<void> {
    const isWanted = await confirm({
      title: t('signOutTitle', { name }),
      message: t('signOutMessage'),
      confirmLabel: label,
      isDestructive: true,
    });
    if (isWanted) await accounts.remove(id);
  }

  return <Button look="danger" label={label} onPress={() => void signOut()} />;
}
