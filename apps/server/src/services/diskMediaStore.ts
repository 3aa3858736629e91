import { randomUUID } from 'node:crypto';
import { constants, copyFile, mkdir, open, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { FileStore } from '@tus/file-store';
import { StartupProblem } from '../startup/StartupProblem.ts';
import type { MediaStore } from './MediaStore.ts';

/** After a power cut or a full disk, the destination is either whole or absent. */
async function copyAtomically(source: string, destination: string): Promise<void> {
  const partial = `${destination}.${randomUUID()}.partial`;
  await mkdir(path.dirname(destination), { recursive: true });

  try {
    await copyFile(source, partial, constants.COPYFILE_FICLONE);
    await using handle = await open(partial, 'r+');
    await handle.sync();
    await rename(partial, destination);
  } finally {
    await rm(partial, { force: true });
  }
}

export async function openDiskMediaStore(folder: string): Promise<MediaStore> {
  const uploadsFolder = path.resolve(folder, 'uploads');
  const fileOf = (key: string): string => path.resolve(folder, 'stored', key);

  await mkdir(uploadsFolder, { recursive: true }).catch((error: NodeJS.ErrnoException) => {
    throw new StartupProblem(
      `Cannot write to ${folder} (${error.code}): set MEDIA_DIR to a writable folder.`,
    );
  });

  return {
    uploads: new FileStore({ directory: uploadsFolder }),

    withUpload: (uploadId, work) => work(path.join(uploadsFolder, uploadId)),

    put: (key, file) => copyAtomically(file, fileOf(key)),

    sizeOf: (key) =>
      stat(fileOf(key)).then(
        (file) => file.size,
        (error: NodeJS.ErrnoException) => (error.code === 'ENOENT' ? undefined : Promise.reject(error)),
      ),

    read: async (key, range) => (await open(fileOf(key))).createReadStream(range),
  };
}
