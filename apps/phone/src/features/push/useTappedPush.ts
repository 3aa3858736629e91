import { pushData, type PushData } from '@studio/domain/push/endpoints';
import { useEffect, useState } from 'react';
import { useAccounts } from '../../accounts/hooks.ts';
import { useDevice } from '../../device/device.ts';

export interface TappedPush extends PushData {
  /** Called once its record has been opened. */
  finish(): void;
}

/** Switches to the account that a tapped push belongs to, and holds the push until that account has opened it. */
export function useTappedPush(): TappedPush | undefined {
  const accounts = useAccounts();
  const { push } = useDevice();
  const [tapped, setTapped] = useState<TappedPush>();

  useEffect(() => {
    function finish(): void {
      push.forgetTap();
      setTapped(undefined);
    }

    async function follow(carried: unknown): Promise<void> {
      const { data } = pushData.safeParse(carried);
      const account = accounts.store.getState().accounts.find(({ id }) => id === data?.accountKey);
      if (!data || !account) return finish();

      await accounts.switchTo(account.id);
      setTapped({ ...data, finish });
    }

    return push.watchTaps((carried) => void follow(carried));
  }, [accounts, push]);

  return tapped;
}
