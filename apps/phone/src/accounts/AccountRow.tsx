import { ROLE_NAMES } from '@studio/domain/people/roles';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Avatar, Badge, CountBadge, Icon, Row } from '../ui/index.ts';
import { useSavedAccounts } from './hooks.ts';
import type { SavedAccount } from './savedAccounts.ts';
import { useText } from './text.ts';
import { useUnreadCount } from './useUnreadCount.ts';

export function AccountRow({ account, onPress }: { account: SavedAccount; onPress(): void }): ReactElement {
  const t = useText();
  const { activeId } = useSavedAccounts();
  const unread = useUnreadCount(account.id);

  return (
    <Row
      title={account.name}
      subtitle={t(ROLE_NAMES[account.role])}
      leading={<Avatar name={account.name} />}
      trailing={
        <>
          {account.isSignedOut && <Badge tone="warning" label={t('signInAgain')} />}
          <CountBadge count={unread} />
          {account.id === activeId && <Icon icon={Check} color="accent" />}
        </>
      }
      onPress={onPress}
    />
  );
}
