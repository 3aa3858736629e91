import type { Device } from '@studio/phone/src/device/device.ts';
import { DatePicker } from './DatePicker.tsx';
import { files, pickFiles } from './files.ts';
import { watchNetwork } from './network.ts';
import { locale } from './PhoneFrame.tsx';
import { storage } from './storage.ts';

export const previewDevice: Device = {
  confirm: async ({ title, message = '' }) => window.confirm(`${title}\n\n${message}`),
  DatePicker,
  files,
  locale,
  photos: { pick: (limit) => pickFiles('image/jpeg,image/png,image/webp', limit) },
  secrets: storage,
  storage,
  watchNetwork,
};
