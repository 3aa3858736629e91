import { App } from '@studio/phone/src/App.tsx';
import { realDevice } from '@studio/phone/src/device/realDevice.ts';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

// The dev server runs on the same machine as Metro.
const [metroHost] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');
const serverUrl = `http://${metroHost}:${process.env.EXPO_PUBLIC_SERVER_PORT}`;

registerRootComponent(() => createElement(App, { serverUrl, device: realDevice }));
