import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { Button, Inline, Text } from '../../ui/index.ts';
import { useText } from './text.ts';
import type { PermissionState } from './usePermission.ts';

/** Says why a button is disabled, and leads to Settings. Shows nothing unless the permission is denied. */
export function PermissionNotice({ permission }: { permission: PermissionState }): ReactElement | null {
  const t = useText();
  if (!permission.isDenied) return null;

  return (
    <Inline wrap>
      <View style={{ flexGrow: 1, flexBasis: '40%' }}>
        <Text variant="caption" color="muted" room="tight">
          {t(`${permission.name}Denied`)}
        </Text>
      </View>
      <Button look="plain" label={t('openSettings')} onPress={() => void Linking.openSettings()} />
    </Inline>
  );
}
