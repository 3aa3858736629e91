import { getCameraPermissionsAsync, type PermissionResponse } from 'expo-image-picker';
import { permissions } from './permissions.ts';

jest.mock('expo-audio', () => ({}));
jest.mock('expo-location', () => ({}));
jest.mock('expo-image-picker', () => ({ getCameraPermissionsAsync: jest.fn() }));

test.each([
  { granted: true, canAskAgain: false, isDenied: false },
  { granted: false, canAskAgain: true, isDenied: false },
  { granted: false, canAskAgain: false, isDenied: true },
])('granted $granted and canAskAgain $canAskAgain is denied: $isDenied', async ({ isDenied, ...answer }) => {
  jest.mocked(getCameraPermissionsAsync).mockResolvedValue(answer as PermissionResponse);

  expect(await permissions.camera.isDenied()).toBe(isDenied);
});
