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
  { granted: true, canAskAgain: false, status: 'granted' },
  { granted: false, canAskAgain: true, status: 'askable' },
  { granted: false, canAskAgain: false, status: 'blocked' },
])('granted $granted and canAskAgain $canAskAgain is $status', async ({ status, ...answer }) => {
  jest.mocked(getCameraPermissionsAsync).mockResolvedValue(answer as PermissionResponse);

  expect(await permissions.camera.status()).toBe(status);
});

test('a permission that is already granted is not asked for again', async () => {
  jest.mocked(getCameraPermissionsAsync).mockResolvedValue({ granted: true });

  expect(await permissions.camera.request()).toBe('granted');
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  { granted: true, status: 'granted' },
  { granted: false, status: 'blocked' },
])("an open question gives the person's answer: $status", async ({ granted, status }) => {
  jest.mocked(getCameraPermissionsAsync).mockResolvedValue({ granted: false });
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted, canAskAgain: false });

  expect(await permissions.camera.request()).toBe(status);
});
