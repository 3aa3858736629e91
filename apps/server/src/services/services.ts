import type { MediaStore } from './MediaStore.ts';

/** Everything outside the process and its database. Each entry point hands its own in. */
export interface Services {
  media: MediaStore;
}
