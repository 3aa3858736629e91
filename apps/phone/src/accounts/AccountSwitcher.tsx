import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { IconTile, Row, RowGroup } from '../ui/index.ts';
import { AccountRow } from './AccountRow.tsx';
import { useAccounts, useSavedAccounts } from './hooks.ts';
import { useText } from './text.ts';

export function AccountSwitcher(): ReactElement {
  const t = useText();
  const { switchTo } = useAccounts();
  const { accounts } = useSavedAccounts();

  return (
    <RowGroup>
      {accounts.map((account) => (
        <AccountRow key={account.id} account={account} onPress={() => void switchTo(account.id)} />
      ))}
      <Row
        title={t('addAccount')}
        leading={<IconTile icon={Plus} tone="muted" />}
        onPress={() => void switchTo(null)}
      />
    </RowGroup>
  );
}
