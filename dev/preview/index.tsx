import { App } from '@studio/phone/src/App.tsx';
import { registerRootComponent } from 'expo';
import { PhoneFrame } from './src/PhoneFrame.tsx';
import { previewDevice } from './src/previewDevice.ts';

const serverUrl = `http://127.0.0.1:${process.env.EXPO_PUBLIC_SERVER_PORT}`;

registerRootComponent(() => (
  <PhoneFrame>
    <App serverUrl={serverUrl} device={previewDevice} />
  </PhoneFrame>
));
