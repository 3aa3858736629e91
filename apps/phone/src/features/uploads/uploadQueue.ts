import { cancelUploadRequest } from '@studio/domain/media/tus';
import { randomUUID } from 'expo-crypto';
import { createContext } from 'react';
import { useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { accountStorageKey } from '../../accounts/savedAccounts.ts';
import type { Api } from '../../api/api.ts';
import type { Device } from '../../device/device.ts';
import type { LocalFile } from '../../device/files.ts';
import { useProvided } from '../../useProvided.ts';

export interface VideoUpload {
  /** Becomes the version's id. */
  id: string;
  episodeId: string;
  title: string;
  /** Where the file is kept until the server has it. */
  folder: string;
  /** Compression has had its one chance, so the kept file no longer changes. */
  isPrepared: boolean;
  state: 'queued' | 'compressing' | 'sending' | 'offline' | 'failed';
  /** Of compressing, and then of sending. */
  fraction: number;
  size: number;
  bytesPerSecond: number;
  /** Why it failed: the server's own words, or that the file has gone from the phone. */
  failure?: { message: string } | 'fileMissing';
}

/** One account's videos on their way to the server. It is saved at every change, and outlives a kill. */
export interface UploadQueue {
  store: StoreApi<{ uploads: VideoUpload[] }>;
  add(episode: { episodeId: string; title: string }, file: LocalFile): Promise<void>;
  change(uploadId: string, changes: Partial<VideoUpload>): void;
  remove(upload: VideoUpload): Promise<void>;
  cancel(upload: VideoUpload): Promise<void>;
}

export function createUploadQueue(api: Api, { storage, videos }: Device, accountId: string): UploadQueue {
  const store = createStore(
    persist<{ uploads: VideoUpload[] }>(() => ({ uploads: [] }), {
      name: accountStorageKey(accountId, 'videoUploads'),
      storage: createJSONStorage(() => storage),
    }),
  );

  async function remove({ id, folder }: VideoUpload): Promise<void> {
    store.setState(({ uploads }) => ({ uploads: uploads.filter((upload) => upload.id !== id) }));
    await videos.discard(folder);
  }

  return {
    store,
    remove,

    async add({ episodeId, title }, file) {
      const id = randomUUID();
      const upload: VideoUpload = {
        id,
        episodeId,
        title,
        folder: `${accountId}/${id}`,
        isPrepared: false,
        state: 'queued',
        fraction: 0,
        size: file.size,
        bytesPerSecond: 0,
      };

      try {
        await videos.keep(file, upload.folder);
      } catch (error) {
        await videos.discard(upload.folder);
        throw error;
      }
      store.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
    },

    change(uploadId, changes) {
      store.setState(({ uploads }) => ({
        uploads: uploads.map((upload) => (upload.id === uploadId ? { ...upload, ...changes } : upload)),
      }));
    },

    async cancel(upload) {
      await remove(upload);
      // If this does not get through, the server clears the upload by itself.
      await api.send(cancelUploadRequest(upload.id)).catch(() => undefined);
    },
  };
}

export const UploadQueueContext = createContext<UploadQueue | undefined>(undefined);

export function useUploadQueue(): UploadQueue {
  return useProvided(UploadQueueContext);
}

export function useVideoUploads(): VideoUpload[] {
  return useStore(useUploadQueue().store, ({ uploads }) => uploads);
}

/** Videos go one at a time, and a failed one holds up nothing. */
export function currentUpload(uploads: VideoUpload[]): VideoUpload | undefined {
  return uploads.find((upload) => upload.state !== 'failed');
}
