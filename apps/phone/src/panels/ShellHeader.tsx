import { ROLE_NAMES } from '@studio/domain/people/roles';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AccountSwitcher } from '../accounts/AccountSwitcher.tsx';
import { useAccount } from '../accounts/hooks.ts';
import { FeedButtons } from '../features/notifications/FeedButtons.tsx';
import { directionOf } from '../language/directionOf.ts';
import { Avatar, Icon, Inline, Sheet, space, Stack, Text, Touchable } from '../ui/index.ts';
import { useText } from './text.ts';

export function ShellHeader(): ReactElement {
  const t = useText();
  const insets = useSafeAreaInsets();
  const { name, role } = useAccount();
  const [isSwitching, setIsSwitching] = useState(false);

  return (
    <View style={[styles.header, { paddingTop: insets.top + space.sm }]}>
      <Touchable
        aria-label={t('switchAccount')}
        aria-valuetext={name}
        onPress={() => setIsSwitching(true)}
        style={styles.account}
      >
        <Avatar name={name} size={44} />
        <Stack gap="none" grow>
          <Inline gap="xs">
            <Text weight="semibold" lines={1} room="tight" direction={directionOf(name)}>
              {name}
            </Text>
            <Icon icon={ChevronDown} color="muted" size={16} />
          </Inline>
          <Text variant="caption" color="muted" room="tight">
            {t(ROLE_NAMES[role])}
          </Text>
        </Stack>
      </Touchable>
      <FeedButtons />

      {isSwitching && (
        <Sheet title={t('savedAccounts')} onClose={() => setIsSwitching(false)}>
          <AccountSwitcher />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.lg,
    paddingEnd: space.sm,
    paddingBottom: space.sm,
  },
  account: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
