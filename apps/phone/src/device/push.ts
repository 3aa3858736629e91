import { ANDROID_CHANNEL } from '@studio/domain/push/endpoints';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { statusOf, type PermissionStatus } from './permissionStatus.ts';

export interface Push {
  /** Android shows no push, and no permission prompt, until the channel exists. */
  nameChannel(name: string): Promise<void>;
  permission(): Promise<PermissionStatus>;
  askPermission(): Promise<void>;
  token(): Promise<string>;
  /** Reports each tapped push's data once, starting with the tap that opened the app. */
  watchTaps(listener: (data: unknown) => void): () => void;
}

// A push shows while the app is open too, since it may be for another of the saved accounts.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const push: Push = {
  async nameChannel(name) {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  permission: () => Notifications.getPermissionsAsync().then(statusOf),

  async askPermission() {
    await Notifications.requestPermissionsAsync();
  },

  token: async () => (await Notifications.getExpoPushTokenAsync()).data,

  watchTaps(listener) {
    function report(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }

    const opening = Notifications.getLastNotificationResponse();
    if (opening) report(opening);

    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
