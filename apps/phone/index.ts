import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App.tsx';
import { realDevice } from './src/device/realDevice.ts';

const serverUrl = process.env.EXPO_PUBLIC_API_URL;
if (!serverUrl) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address before building the app.");

registerRootComponent(() => createElement(App, { serverUrl, device: realDevice }));
