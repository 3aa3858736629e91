import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { statusOf, type PermissionStatus, type SystemAnswer } from './permissionStatus.ts';

interface Permission {
  /** Asks the person nothing. */
  status(): Promise<PermissionStatus>;
  /** Shows the system's question if it is still open. */
  request(): Promise<PermissionStatus>;
}

export type Permissions = Record<'camera' | 'location' | 'microphone', Permission>;

type Ask = () => Promise<SystemAnswer>;

function permission(check: Ask, request: Ask): Permission {
  return {
    status: () => check().then(statusOf),

    async request() {
      // On Android even a needless request pauses the app, which drops the socket and refetches everything.
      const { granted } = await check();
      return granted ? 'granted' : statusOf(await request());
    },
  };
}

export const permissions: Permissions = {
  camera: permission(getCameraPermissionsAsync, requestCameraPermissionsAsync),
  location: permission(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),
  microphone: permission(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),
};
