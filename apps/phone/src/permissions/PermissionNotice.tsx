import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Inline, Text } from '../ui/index.ts';
import { OpenSettingsButton } from './OpenSettingsButton.tsx';
import { useText } from './text.ts';
import type { PermissionState } from './usePermission.ts';

/** Says which permission is missing, and leads to Settings. Shows nothing unless it is denied. */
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
      <OpenSettingsButton />
    </Inline>
  );
}
