import { pushData, type PushData } from '@studio/domain/push/endpoints';
import { useEffect, useState } from 'react';
import { useAccounts } from '../../accounts/hooks.ts';
import { useDevice } from '../../device/device.ts';

/** Switching to an account of the other language restarts the app, and the system forgets the tap then. */
const STORAGE_KEY = 'tappedPush';

export interface TappedPush extends PushData {
  /** Called once its record has been opened. */
  finish(): void;
}

/** Switches to the account that a tapped push belongs to, and holds the push until that account has opened it. */
export function useTappedPush(): TappedPush | undefined {
  const accounts = useAccounts();
  const { push, storage } = useDevice();
  const [tapped, setTapped] = useState<TappedPush>();

  useEffect(() => {
    const finish = (): void => setTapped(undefined);

    async function follow(carried: unknown): Promise<void> {
      const { data } = pushData.safeParse(carried);
      const account = accounts.store.getState().accounts.find(({ id }) => id === data?.accountKey);
      if (!data || !account) return;

      await storage.setItem(STORAGE_KEY, JSON.stringify(data));
      await accounts.switchTo(account.id);
      await storage.removeItem(STORAGE_KEY);
      setTapped({ ...data, finish });
    }

    void storage.getItem(STORAGE_KEY).then((interrupted) => follow(JSON.parse(interrupted ?? 'null')));
    return push.watchTaps((carried) => void follow(carried));
  }, [accounts, push, storage]);

  return tapped;
}
