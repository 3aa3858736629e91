import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../device/device.ts';
import { useApi } from './api.ts';
import { openLiveSocket } from './liveSocket.ts';
import { refreshAfter, refreshEverything } from './queryKeys.ts';

/** Holds the live socket while the app is in front and has a network, and refetches each time it connects. */
export function KeepFresh(): null {
  const api = useApi();
  const client = useQueryClient();
  const { watchNetwork } = useDevice();
  const [hasNetwork, setHasNetwork] = useState(true);
  const [isInFront, setIsInFront] = useState(true);

  useEffect(() => watchNetwork(setHasNetwork), [watchNetwork]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      setIsInFront(state !== 'background');
      if (state === 'active') refreshEverything(client);
    });
    return () => subscription.remove();
  }, [client]);

  useEffect(() => {
    if (!hasNetwork) api.connection.setState({ isOnline: false });
    if (!hasNetwork || !isInFront) return undefined;

    return openLiveSocket(api, {
      onConnected: () => refreshEverything(client),
      onEvent: (event) => refreshAfter(client, [event]),
    });
  }, [api, client, hasNetwork, isInFront]);

  return null;
}
