import { useEffect } from 'react';
import { useDevice } from '../device/device.ts';
import { sendFarewells } from './farewells.ts';
import { useAccounts, useSavedAccounts } from './hooks.ts';

const RETRY_EVERY_MS = 60_000;

/** Ends removed accounts' sign-ins on the server: at once if it can, and otherwise as soon as it can. */
export function useFarewells(): void {
  const device = useDevice();
  const { serverUrl } = useAccounts();
  const accountCount = useSavedAccounts().accounts.length;

  useEffect(() => {
    const send = (): void => void sendFarewells(serverUrl, device);
    const timer = setInterval(send, RETRY_EVERY_MS);
    const stopWatching = device.watchNetwork(send);
    send();

    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [serverUrl, device, accountCount]);
}
