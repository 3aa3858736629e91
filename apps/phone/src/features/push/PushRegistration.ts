import { registerPushToken } from '@studio/domain/push/endpoints';
import { useQuery } from '@tanstack/react-query';
import { useAccounts } from '../../accounts/hooks.ts';
import { usableAccounts } from '../../accounts/savedAccounts.ts';
import { createApi } from '../../api/api.ts';
import { useDevice } from '../../device/device.ts';
import { usePushPermission } from './usePushPermission.ts';

/** Gives the server this phone's token for every saved account. As a query, it is retried until it gets through. */
export function PushRegistration(): null {
  const accounts = useAccounts();
  const { push } = useDevice();

  useQuery({
    queryKey: ['push registration'],
    enabled: usePushPermission().data === 'granted',
    staleTime: 0,
    async queryFn() {
      const token = await push.token();
      const apis = usableAccounts(accounts.store.getState()).map(({ id }) => createApi(accounts, id));

      await Promise.all(apis.map((api) => api.call(registerPushToken, { token })));
      return null;
    },
  });

  return null;
}
