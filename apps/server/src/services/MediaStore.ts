import type { Readable } from 'node:stream';
import type { DataStore } from '@tus/server';

export interface ByteRange {
  start: number;
  /** The last byte, included. */
  end: number;
}

/** Keeps files under keys such as `<media id>/thumbnail.webp`. */
export interface MediaStore {
  /** Where tus gathers an upload's bytes. */
  uploads: DataStore;
  hasRoomFor(bytes: number): Promise<boolean>;
  /** Lends an upload that has arrived whole as a local file, to be read and not changed. */
  withUpload<Result>(uploadId: string, work: (file: string) => Promise<Result>): Promise<Result>;
  /** Stores a whole upload as it is, without passing its bytes through this process. Safe to repeat. */
  keepUpload(uploadId: string, key: string): Promise<void>;
  /** Stores a local file whole or not at all, and leaves that file where it is. */
  put(key: string, file: string): Promise<void>;
  /** Lends an empty folder. If the work succeeds, each file in it is stored under `<media id>/`. */
  withOutputFolder<Result>(mediaId: string, work: (folder: string) => Promise<Result>): Promise<Result>;
  /** Lends a stored file as a local one, to be read and not changed. */
  withFile<Result>(key: string, work: (file: string) => Promise<Result>): Promise<Result>;
  /** Undefined when nothing is stored under the key. */
  sizeOf(key: string): Promise<number | undefined>;
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** Removes whatever is stored under `<media id>/`. */
  removeAll(mediaId: string): Promise<void>;
}
