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
  /** Lends an upload that has arrived whole as a local file, to be read and not changed. */
  withUpload<Result>(uploadId: string, work: (file: string) => Promise<Result>): Promise<Result>;
  /** Stores a local file whole or not at all, and leaves that file where it is. */
  put(key: string, file: string): Promise<void>;
  /** Undefined when nothing is stored under the key. */
  sizeOf(key: string): Promise<number | undefined>;
  read(key: string, range?: ByteRange): Promise<Readable>;
}
