import type { ReactElement } from 'react';
import { Button, useConfirm } from '../ui/index.ts';
import { useAccount, useAccounts } from './hooks.ts';
import { useText } from './text.ts';

export function SignOutButton(): ReactElement {
  const t = useText();
  const confirm = useConfirm();
  const accounts = useAccounts();
  const { id, name } = useAccount();

  async function signOut(): Promise<void> {
    const isWanted = await confirm({
      title: t('signOutTitle', { name }),
      message: t('signOutMessage'),
      confirmLabel: t('signOut'),
      isDestructive: true,
    });
    if (isWanted) await accounts.remove(id);
  }

  return <Button look="danger" label={t('signOut')} onPress={() => void signOut()} />;
}
