import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs/promises';
import path from 'node:path';
import { StartupProblem } from '../startup/StartupProblem.ts';
import { DiskUploads } from './DiskUploads.ts';
import type { MediaStore } from './MediaStore.ts';

/** Left free, because the database may be on the same disk. */
const RESERVED_BYTES = 250_000_000;

/** After a power cut or a full disk, the destination is either whole or as it was before. */
async function moveIntoPlace(file: string, destination: string): Promise<void> {
  await using handle = await fs.open(file, 'r+');
  await handle.sync();
  await fs.rename(file, destination);
}

async function createAtomically(destination: string, create: (file: string) => Promise<void>): Promise<void> {
  const partial = `${destination}.${randomUUID()}.partial`;
  await fs.mkdir(path.dirname(destination), { recursive: true });

  try {
    await create(partial);
    await moveIntoPlace(partial, destination);
  } finally {
    await fs.rm(partial, { force: true });
  }
}

function removeFolder(folder: string): Promise<void> {
  return fs.rm(folder, { recursive: true, force: true });
}

/** The folder that is lent lies inside the destination, so that its files are moved and never copied. */
async function fillFolder<Result>(
  destination: string,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const attempts = path.join(destination, 'unfinished');
  const attempt = path.join(attempts, randomUUID());

  // A worker that was killed leaves its attempt behind.
  await removeFolder(attempts);
  await fs.mkdir(attempt, { recursive: true });

  try {
    const result = await work(attempt);
    for (const name of await fs.readdir(attempt)) {
      await moveIntoPlace(path.join(attempt, name), path.join(destination, name));
    }
    return result;
  } finally {
    await removeFolder(attempt);
  }
}

export async function openDiskMediaStore(folder: string): Promise<MediaStore> {
  const uploadsFolder = path.resolve(folder, 'uploads');
  const fileOf = (key: string): string => path.resolve(folder, 'stored', key);

  await fs.mkdir(uploadsFolder, { recursive: true }).catch((error: NodeJS.ErrnoException) => {
    throw new StartupProblem(
      `Cannot write to ${folder} (${error.code}): set MEDIA_DIR to a writable folder.`,
    );
  });

  return {
    uploads: new DiskUploads({ directory: uploadsFolder }),

    async hasRoomFor(bytes) {
      const disk = await fs.statfs(uploadsFolder);
      return disk.bavail * disk.bsize >= bytes + RESERVED_BYTES;
    },

    withUpload: (uploadId, work) => work(path.join(uploadsFolder, uploadId)),

    keepUpload: (uploadId, key) =>
      createAtomically(fileOf(key), (partial) => fs.link(path.join(uploadsFolder, uploadId), partial)),

    put: (key, file) =>
      createAtomically(fileOf(key), (partial) => fs.copyFile(file, partial, fs.constants.COPYFILE_FICLONE)),

    withOutputFolder: (mediaId, work) => fillFolder(fileOf(mediaId), work),

    withFile: (key, work) => work(fileOf(key)),

    sizeOf: (key) =>
      fs.stat(fileOf(key)).then(
        (file) => file.size,
        (error: NodeJS.ErrnoException) => (error.code === 'ENOENT' ? undefined : Promise.reject(error)),
      ),

    read: async (key, range) => (await fs.open(fileOf(key))).createReadStream(range),

    removeAll: (mediaId) => removeFolder(fileOf(mediaId)),
  };
}
