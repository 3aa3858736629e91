import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { IMAGE_FILES } from '@studio/domain/media/endpoints';
import type { MediaKind } from './purpose.ts';
import { refusal } from './refusals.ts';
import { withScratchFolder } from './scratchFolder.ts';

const MAX_BYTES = 30_000_000;
const MAX_PIXELS = 210_000_000;

const SIZES = [
  { fileName: IMAGE_FILES.full, longSide: 2560 },
  { fileName: IMAGE_FILES.thumbnail, longSide: 480 },
];
const FORMATS = ['jpeg', 'png', 'webp'];

/** Encodes the pixels afresh, which leaves the location and all other metadata behind. */
async function resized(file: string, longSide: number): Promise<Buffer> {
  // Loaded on first use, to keep the server small until then.
  const { default: sharp } = await import('sharp');
  // Its cache goes by file name, and a failed upload's name is used again by its retry.
  sharp.cache(false);

  const source = sharp(file, { limitInputPixels: MAX_PIXELS, failOn: 'truncated' });

  const { format } = await source.metadata();
  if (!FORMATS.includes(format)) throw new Error(`${format} is not accepted`);

  return source
    .autoOrient()
    .resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 85, effort: 2 })
    .toBuffer();
}

export const image: MediaKind = {
  maxBytes: MAX_BYTES,

  keep: (store, mediaId, uploadedFile) =>
    withScratchFolder(async (folder) => {
      for (const { fileName, longSide } of SIZES) {
        const bytes = await resized(uploadedFile, longSide).catch(() => {
          throw refusal('not_an_image');
        });

        await writeFile(path.join(folder, fileName), bytes);
        await store.put(`${mediaId}/${fileName}`, path.join(folder, fileName));
      }
    }),
};
