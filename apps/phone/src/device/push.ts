import { ANDROID_CHANNEL } from '@studio/domain/push/endpoints';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export interface Push {
  /** Android shows no push, and no permission prompt, until the channel exists. */
  nameChannel(name: string): Promise<void>;
  /** `blocked` means that only the system's settings can change it. */
  permission(): Promise<'granted' | 'askable' | 'blocked'>;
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

  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'askable' : 'blocked';
  },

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
