import { createWriteStream } from 'node:fs';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { FileStore } from '@tus/file-store';
import { ERRORS } from '@tus/server';

const WRITE_BUFFER_BYTES = 256 * 1024;

/** Tus's own store stops reading the network for each 64 KB that it writes. This one reads on meanwhile. */
export class DiskUploads extends FileStore {
  override async write(chunk: Readable, uploadId: string, offset: number): Promise<number> {
    const file = createWriteStream(path.join(this.directory, uploadId), {
      flags: 'r+',
      start: offset,
      highWaterMark: WRITE_BUFFER_BYTES,
    });

    await pipeline(chunk, file).catch(() => Promise.reject(ERRORS.FILE_WRITE_ERROR));
    return offset + file.bytesWritten;
  }
}
