import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDevice } from '../../device/device.ts';
import type { PermissionStatus } from '../../device/permissionStatus.ts';
import { useText } from './text.ts';

/** Like any read it is refetched on returning to the app, which is how a change in Settings is noticed. */
export function usePushPermission(): UseQueryResult<PermissionStatus> {
  const t = useText();
  const { push } = useDevice();

  return useQuery({
    queryKey: ['push permission'],
    staleTime: 0,
    async queryFn() {
      await push.nameChannel(t('channel'));
      return push.permission();
    },
  });
}
