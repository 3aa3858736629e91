import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../device/device.ts';
import type { Permissions } from '../device/permissions.ts';
import type { PermissionStatus } from '../device/permissionStatus.ts';

export interface PermissionState {
  name: keyof Permissions;
  /** The person has said no, so a `PermissionNotice` shows. After a first no, Android would still ask again. */
  isDenied: boolean;
  /** The system will not ask again. Disable the button while this holds. */
  isBlocked: boolean;
  /** Call it before each use. Tells whether the app may go on. */
  request(): Promise<boolean>;
}

/** Looks again whenever the person comes back to the app, since they may have been to Settings. */
export function usePermission(name: keyof Permissions): PermissionState {
  const permission = useDevice().permissions[name];
  const [status, setStatus] = useState<PermissionStatus>('askable');
  const [wasRefused, setWasRefused] = useState(false);

  useEffect(() => {
    const look = (): void => void permission.status().then(setStatus);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') look();
    });

    look();
    return () => subscription.remove();
  }, [permission]);

  async function request(): Promise<boolean> {
    const answer = await permission.request();
    setStatus(answer);
    setWasRefused(answer !== 'granted');
    return answer === 'granted';
  }

  const isBlocked = status === 'blocked';
  const isDenied = isBlocked || (status === 'askable' && wasRefused);
  return { name, isDenied, isBlocked, request };
}
