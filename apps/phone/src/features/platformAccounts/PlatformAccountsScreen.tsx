import type { StaticScreenProps } from '@react-navigation/native';
import { leftToRight } from '@studio/domain/language/language';
import {
  addPlatformAccount,
  listPlatformAccounts,
  type PlatformAccount,
} from '@studio/domain/platformAccounts/endpoints';
import { PLATFORM_NAMES, profileUrl } from '@studio/domain/platformAccounts/platforms';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { useMayCall } from '../../accounts/hooks.ts';
import { useRead } from '../../api/queries.ts';
import {
  Card,
  EmptyState,
  IconButton,
  Inline,
  QueryView,
  Screen,
  SheetButton,
  Stack,
  Text,
} from '../../ui/index.ts';
import { useClientId } from '../clients/useClientId.ts';
import { platformAccountsLink } from './links.ts';
import { Password } from './Password.tsx';
import { PlatformAccountSheet } from './PlatformAccountSheet.tsx';
import { useText } from './text.ts';

function AccountCard({ clientId, account }: { clientId: string; account: PlatformAccount }): ReactElement {
  const t = useText();
  const mayEdit = useMayCall(addPlatformAccount);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Card>
      <Inline gap="none">
        <Stack gap="none" grow>
          <Text variant="secondary" color="muted">
            {t(PLATFORM_NAMES[account.platform])}
          </Text>
          <Text weight="semibold">{leftToRight(`@${account.handle}`)}</Text>
        </Stack>
        <IconButton
          icon={ExternalLink}
          color="muted"
          label={t('openProfile')}
          onPress={() => void Linking.openURL(profileUrl(account))}
        />
        {mayEdit && (
          <IconButton icon={Pencil} color="muted" label={t('edit')} onPress={() => setIsEditing(true)} />
        )}
      </Inline>
      {account.hasPassword ? (
        <Password accountId={account.id} />
      ) : (
        <Text variant="secondary" color="muted">
          {t('noPassword')}
        </Text>
      )}
      {isEditing && (
        <PlatformAccountSheet clientId={clientId} account={account} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  );
}

export function PlatformAccountsScreen({ route }: StaticScreenProps<{ clientId?: string }>): ReactElement {
  const t = useText();
  const clientId = useClientId(route.params.clientId);
  const mayAdd = useMayCall(addPlatformAccount);
  const { label, icon } = platformAccountsLink();

  return (
    <Screen
      title={t(label)}
      footer={
        mayAdd && (
          <SheetButton
            icon={Plus}
            label={t('add')}
            renderSheet={(close) => <PlatformAccountSheet clientId={clientId} onClose={close} />}
          />
        )
      }
    >
      <QueryView query={useRead(listPlatformAccounts, { clientId })}>
        {(accounts) => (
          <>
            {accounts.map((account) => (
              <AccountCard key={account.id} clientId={clientId} account={account} />
            ))}
            {accounts.length === 0 && <EmptyState icon={icon} hint={mayAdd ? t('emptyHint') : undefined} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
