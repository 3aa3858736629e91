import { open } from 'node:fs/promises';
import path from 'node:path';
import { FileStore } from '@tus/file-store';
import { ERRORS } from '@tus/server';

/** Empties the buffer, unless its memory is shared with others. */
function free({ buffer, length }: Buffer<ArrayBuffer>): void {
  if (length === buffer.byteLength) buffer.transfer(0);
}

function failToWrite(): never {
  throw ERRORS.FILE_WRITE_ERROR;
}

/**
 * Tus's store, but it frees each piece of a chunk once that is written. Left to the garbage collector, dead pieces
 * pile up to 64 MB, and collecting them takes longer than writing them.
 */
export class DiskUploads extends FileStore {
  override async write(
    chunk: AsyncIterable<Buffer<ArrayBuffer>>,
    uploadId: string,
    offset: number,
  ): Promise<number> {
    await using file = await open(path.join(this.directory, uploadId), 'r+').catch(failToWrite);
    let position = offset;

    for await (const piece of chunk) {
      const { bytesWritten } = await file.write(piece, { position }).catch(failToWrite);
      if (bytesWritten < piece.length) failToWrite();

      position += bytesWritten;
      free(piece);
    }
    return position;
  }
}
