import storeApp from '@studio/phone/app.json';
import type { ExpoConfig } from 'expo/config';

// The store app's own settings, with its asset paths seen from this folder.
const config: ExpoConfig = JSON.parse(
  JSON.stringify(storeApp.expo).replaceAll('./assets/', '../../apps/phone/assets/'),
);

// An identity of its own lets the development build sit beside the store app on one phone.
export default {
  ...config,
  name: 'Studio Dev',
  ios: { ...config.ios, bundleIdentifier: `${config.ios?.bundleIdentifier}.dev` },
  android: { ...config.android, package: `${config.android?.package}.dev` },
} satisfies ExpoConfig;
