import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';

interface Permission {
  /** Whether the person has said no. Asks nothing. */
  isDenied(): Promise<boolean>;
  /** Shows the system's question if it is still open, and tells whether the answer is yes. */
  request(): Promise<boolean>;
}

export type Permissions = Record<'camera' | 'location' | 'microphone', Permission>;

type Ask = () => Promise<{ granted: boolean; canAskAgain: boolean }>;

function permission(check: Ask, request: Ask): Permission {
  return {
    // Android reports a lapsed "only this time" as a denial that may be asked again.
    isDenied: () => check().then(({ granted, canAskAgain }) => !granted && !canAskAgain),
    // On Android even a needless request pauses the app, which drops the socket and refetches everything.
    request: async () => (await check()).granted || (await request()).granted,
  };
}

export const permissions: Permissions = {
  camera: permission(getCameraPermissionsAsync, requestCameraPermissionsAsync),
  location: permission(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),
  microphone: permission(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),
};
