import { audio } from './audio.ts';
import { openCardPage } from './cardPage.ts';
import { confirm } from './confirm.ts';
import { DatePicker } from './DatePicker.tsx';
import type { Device } from './device.ts';
import { files } from './files.ts';
import { locale } from './locale.ts';
import { location } from './location.ts';
import { watchNetwork } from './network.ts';
import { permissions } from './permissions.ts';
import { photos } from './photos.ts';
import { pickDocument } from './pickDocument.ts';
import { printer } from './printer.ts';
import { push } from './push.ts';
import { shareSpreadsheet } from './shareSpreadsheet.ts';
import { secrets, storage } from './storage.ts';
import { VideoPlayer } from './VideoPlayer.tsx';
import { videos } from './videos.ts';
import { Viewfinder } from './Viewfinder.tsx';

export const realDevice: Device = {
  audio,
  confirm,
  DatePicker,
  files,
  locale,
  location,
  permissions,
  openCardPage,
  photos,
  pickDocument,
  printer,
  push,
  secrets,
  shareSpreadsheet,
  storage,
  VideoPlayer,
  videos,
  Viewfinder,
  watchNetwork,
};
