import type { Device } from '@studio/phone/src/device/device.ts';
import { VideoPlayer } from '@studio/phone/src/device/VideoPlayer.tsx';
import { audio } from './audio.ts';
import { DatePicker } from './DatePicker.tsx';
import { files, pickDocument, pickFiles } from './files.ts';
import { location } from './location.ts';
import { watchNetwork } from './network.ts';
import { permissions } from './permissions.ts';
import { locale } from './PhoneFrame.tsx';
import { push } from './push.ts';
import { storage } from './storage.ts';
import { videos } from './videos.ts';
import { Viewfinder } from './Viewfinder.tsx';
import { openCardPage, printer, shareSpreadsheet } from './windows.ts';

const PHOTO_TYPES = 'image/jpeg,image/png,image/webp';

export const previewDevice: Device = {
  audio,
  confirm: async ({ title, message = '' }) => window.confirm(`${title}\n\n${message}`),
  DatePicker,
  files,
  locale,
  location,
  openCardPage,
  permissions,
  photos: {
    pick: (limit) => pickFiles(PHOTO_TYPES, limit),
    take: async () => (await pickFiles(PHOTO_TYPES, 1))[0],
  },
  pickDocument,
  printer,
  push,
  secrets: storage,
  shareSpreadsheet,
  storage,
  VideoPlayer,
  videos,
  Viewfinder,
  watchNetwork,
};
