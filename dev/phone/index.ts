import { ANDROID_CHANNEL } from '@studio/domain/push/endpoints';
import { App } from '@studio/phone/src/App.tsx';
import type { Device } from '@studio/phone/src/device/device.ts';
import { realDevice } from '@studio/phone/src/device/realDevice.ts';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { scheduleNotificationAsync } from 'expo-notifications';
import { createElement } from 'react';
import { collectPushes } from './collectPushes.ts';

// The dev server runs on the same machine as Metro.
const [metroHost] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');
const serverUrl = `http://${metroHost}:${process.env.EXPO_PUBLIC_SERVER_PORT}`;

// A push becomes a local notification, so a tap on it takes the same path as a real one.
const token = collectPushes(serverUrl, ({ title, body, data }) => {
  void scheduleNotificationAsync({ content: { title, body, data }, trigger: { channelId: ANDROID_CHANNEL } });
});
const device: Device = { ...realDevice, push: { ...realDevice.push, token: async () => token } };

registerRootComponent(() => createElement(App, { serverUrl, device }));
