import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../device/device.ts';
import type { Permissions } from '../../device/permissions.ts';

export interface PermissionState {
  name: keyof Permissions;
  /** Disable the button while this holds, and show a `PermissionNotice` beside it. */
  isDenied: boolean;
  /** Call it before each use. Tells whether the app may go on. */
  request(): Promise<boolean>;
}

/** Looks again whenever the person comes back to the app, since they may have been to Settings. */
export function usePermission(name: keyof Permissions): PermissionState {
  const permission = useDevice().permissions[name];
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    const look = (): void => void permission.isDenied().then(setIsDenied);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') look();
    });

    look();
    return () => subscription.remove();
  }, [permission]);

  async function request(): Promise<boolean> {
    const isGranted = await permission.request();
    setIsDenied(!isGranted);
    return isGranted;
  }

  return { name, isDenied, request };
}
