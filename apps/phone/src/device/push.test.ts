import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { push } from './push.ts';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const tapOn = (data: object) => ({ notification: { request: { content: { data } } } });

test('the tap that opened the app is reported', () => {
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(tapOn({ kind: 'assigned' }));
  const listener = jest.fn();

  push.watchTaps(listener);

  expect(listener).toHaveBeenCalledWith({ kind: 'assigned' });
});

test('a tap while the app runs is reported', () => {
  const listener = jest.fn();
  push.watchTaps(listener);
  const [systemTap] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall;

  systemTap(tapOn({ kind: 'overdue' }));

  expect(listener).toHaveBeenCalledWith({ kind: 'overdue' });
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'askable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('a permission of %j is %s', async (answer, permission) => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValueOnce(answer);

  expect(await push.permission()).toBe(permission);
});

test("Android alone gets the channel that the server's pushes name", async () => {
  await push.nameChannel('Work');

  expect(jest.mocked(Notifications.setNotificationChannelAsync).mock.calls).toEqual(
    Platform.select({ android: [['studio', { name: 'Work', importance: 6 }]], ios: [] }),
  );
});
