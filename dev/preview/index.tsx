import { App } from '@studio/phone/src/App.tsx';
import { registerRootComponent } from 'expo';
import { PhoneFrame } from './src/PhoneFrame.tsx';
import { previewDevice } from './src/previewDevice.ts';
import { serverUrl } from './src/serverUrl.ts';

registerRootComponent(() => (
  <PhoneFrame>
    <App serverUrl={serverUrl} device={previewDevice} />
  </PhoneFrame>
));
