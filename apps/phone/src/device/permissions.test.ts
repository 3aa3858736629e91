import {
  getCameraPermissionsAsync,
  requestCameraPermissionsAsync,
  type PermissionResponse,
} from 'expo-image-picker';
import { permissions } from './permissions.ts';

jest.mock('expo-audio', () => ({}));
jest.mock('expo-location', () => ({}));
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

test.each([
  { granted: true, canAskAgain: false, isDenied: false },
  { granted: false, canAskAgain: true, isDenied: false },
  { granted: false, canAskAgain: false, isDenied: true },
])('granted $granted and canAskAgain $canAskAgain is denied: $isDenied', async ({ isDenied, ...answer }) => {
  jest.mocked(getCameraPermissionsAsync).mockResolvedValue(answer as PermissionResponse);

  expect(await permissions.camera.isDenied()).toBe(isDenied);
});

test('a permission that is already granted is not asked for again', async () => {
  jest.mocked(getCameraPermissionsAsync).mockResolvedValue({ granted: true });

  expect(await permissions.camera.request()).toBe(true);
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test.each([true, false])("an open question gives the person's answer: %s", async (granted) => {
  jest.mocked(getCameraPermissionsAsync).mockResolvedValue({ granted: false });
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted });

  expect(await permissions.camera.request()).toBe(granted);
});
