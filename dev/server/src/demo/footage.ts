import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { WriteContext } from '@studio/server/context';
import { recordPlayable } from '@studio/server/features/videos/transcodeVideo';
import { addVersion, videoPurpose } from '@studio/server/features/videos/uploadVideo';
import { image } from '@studio/server/media/images';
import { withScratchFolder } from '@studio/server/media/scratchFolder';
import { ffmpeg, flags } from '@studio/server/media/video/ffmpeg';
import { ORIGINAL_FILE } from '@studio/server/media/video/files';
import { makePlayable } from '@studio/server/media/video/transcode';
import { openDiskMediaStore } from '@studio/server/services/diskMediaStore';
import sharp from 'sharp';
import { drawCover, drawEveryCover, type CoverName } from './covers.ts';
import { storeDrawing } from './media.ts';

const REEL_ID = 'reel';

/** Stores a version's poster as if it were the upload, and queues no transcoding. */
const posterAlone = { ...videoPurpose, kind: image, onStored: addVersion };

/** Adds a draft to the episode, and gives its id. */
export type UploadCut = (context: WriteContext, episodeId: string, cover: CoverName) => Promise<string>;

async function filmSlideshow(folder: string): Promise<string> {
  const file = path.join(folder, 'slideshow.mp4');
  await Promise.all(
    drawEveryCover().map((cover, index) =>
      sharp(Buffer.from(cover)).toFile(path.join(folder, `${index}.png`)),
    ),
  );

  await ffmpeg([
    ...flags({ framerate: 0.5, i: path.join(folder, '%d.png') }),
    ...flags({ r: 6, g: 12, 'c:v': 'libx264', preset: 'ultrafast', pix_fmt: 'yuv420p' }),
    file,
  ]);
  return file;
}

/** To keep seeding short, one reel is transcoded, and each version gets its files under a poster of its own. */
export function withFootage(work: (uploadCut: UploadCut) => Promise<void>): Promise<void> {
  return withScratchFolder(async (folder) => {
    const store = await openDiskMediaStore(folder);
    await store.put(`${REEL_ID}/${ORIGINAL_FILE}`, await filmSlideshow(folder));
    const playable = await makePlayable({ store, mediaId: REEL_ID });

    const reelFolder = path.join(folder, 'stored', REEL_ID);
    const reelFiles = (await readdir(reelFolder)).filter((name) => /\.(mp4|m4s|m3u8)$/.test(name));

    await work(async (context, episodeId, cover) => {
      const videoId = await storeDrawing(context, posterAlone, episodeId, drawCover(cover));

      await Promise.all(
        reelFiles.map((name) =>
          context.services.media.put(`${videoId}/${name}`, path.join(reelFolder, name)),
        ),
      );
      await recordPlayable(context, videoId, playable);
      return videoId;
    });
  });
}
