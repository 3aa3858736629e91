import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useDevice } from '../../device/device.ts';
import { IconTile, Row, RowGroup } from '../../ui/index.ts';
import { useText } from './text.ts';
import { usePushPermission } from './usePushPermission.ts';

/** The system's prompt comes only after a tap here, so that the person knows what it is for. */
export function PushPermissionCard({ evenIfBlocked }: { evenIfBlocked?: boolean }): ReactElement | null {
  const t = useText();
  const { push } = useDevice();
  const { data: permission = 'granted', refetch } = usePushPermission();
  if (permission === 'granted' || (permission === 'blocked' && !evenIfBlocked)) return null;

  async function allow(): Promise<void> {
    await (permission === 'blocked' ? Linking.openSettings() : push.askPermission());
    await refetch();
  }

  return (
    <RowGroup>
      <Row
        title={t(permission)}
        subtitle={t('why')}
        leading={<IconTile icon={Bell} />}
        onPress={() => void allow()}
      />
    </RowGroup>
  );
}
