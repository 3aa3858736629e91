import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MASTER_PLAYLIST } from '@studio/domain/videos/video';
import type { MediaStore } from '../../services/MediaStore.ts';
import { image } from '../images.ts';
import { withScratchFolder } from '../scratchFolder.ts';
import { copyCommand, downloadCommand, encodeCommand, posterCommand } from './commands.ts';
import { ffmpeg } from './ffmpeg.ts';
import { DOWNLOAD_FILE, ORIGINAL_FILE, segmentsFileOf } from './files.ts';
import { hasRegularKeyframes } from './keyframes.ts';
import { downloadsAsItIs, hasCopyablePicture, planLadder, type Plan, type Rung } from './ladder.ts';
import { masterPlaylist, measureRendition, type Rendition } from './playlists.ts';
import { hasCopyableSound, readSource } from './source.ts';

/** Far enough in to be past a fade from black. */
const POSTER_POSITION = 0.3;

interface Work {
  store: MediaStore;
  mediaId: string;
  signal?: AbortSignal;
}

/** What the first pass hands to the second. */
export interface Playable {
  plan: Plan;
  renditions: Rendition[];
  seconds: number;
  /** Null when the second pass has to make it. */
  downloadFile: string | null;
}

function largestOf([largest]: Rendition[]): Rendition {
  if (!largest) throw new Error('The video has no rendition.');
  return largest;
}

async function storeRenditions(
  { store, mediaId, signal }: Work,
  plan: Plan,
  rungs: Rung[],
  command: typeof encodeCommand,
): Promise<Rendition[]> {
  if (rungs.length === 0) return [];

  return store.withOutputFolder(mediaId, async (folder) => {
    await store.withFile(`${mediaId}/${ORIGINAL_FILE}`, (file) =>
      ffmpeg(command(file, folder, rungs, plan), signal),
    );
    return Promise.all(rungs.map((rung) => measureRendition(folder, rung)));
  });
}

/** Stored after the renditions, so that it never names one that is not there. */
function storeMasterPlaylist({ store, mediaId }: Work, renditions: Rendition[]): Promise<void> {
  return store.withOutputFolder(mediaId, (folder) =>
    writeFile(path.join(folder, MASTER_PLAYLIST), masterPlaylist(renditions)),
  );
}

/** Taken from a rendition, which is already upright and in ordinary colours. */
function storePoster({ store, mediaId, signal }: Work, rendition: Rendition): Promise<void> {
  return withScratchFolder(async (folder) => {
    const poster = path.join(folder, 'poster.png');

    await store.withFile(`${mediaId}/${segmentsFileOf(rendition)}`, (segments) =>
      ffmpeg(posterCommand(segments, rendition.seconds * POSTER_POSITION, poster), signal),
    );
    await image.keep(store, mediaId, poster);
  });
}

function storeDownload({ store, mediaId, signal }: Work, rendition: Rendition): Promise<void> {
  return store.withOutputFolder(mediaId, (folder) =>
    store.withFile(`${mediaId}/${segmentsFileOf(rendition)}`, (segments) =>
      ffmpeg(downloadCommand(segments, path.join(folder, DOWNLOAD_FILE)), signal),
    ),
  );
}

function makePlan({ store, mediaId, signal }: Work): Promise<Plan> {
  return store.withFile(`${mediaId}/${ORIGINAL_FILE}`, async (file) => {
    const source = await readSource(file, signal);
    if (!source) throw new Error('The stored file holds no video.');

    const copiesTop = hasCopyablePicture(source) && (await hasRegularKeyframes(file, signal));
    const copiesSound = copiesTop && (await hasCopyableSound(file, signal));
    return planLadder(source, copiesTop, copiesSound);
  });
}

/** The first pass: a poster, and the renditions that cost least. */
export async function makePlayable(work: Work): Promise<Playable> {
  const plan = await makePlan(work);
  const renditions = await storeRenditions(
    work,
    plan,
    plan.firstRungs,
    plan.copiesTop ? copyCommand : encodeCommand,
  );
  const largest = largestOf(renditions);

  await storePoster(work, largest);
  await storeMasterPlaylist(work, renditions);

  const downloadFile = downloadsAsItIs(plan.source) ? ORIGINAL_FILE : null;
  return { plan, renditions, seconds: largest.seconds, downloadFile };
}

/** The second pass: the other renditions, and the download. Gives the download's file name. */
export async function completeLadder(
  work: Work,
  { plan, renditions, downloadFile }: Playable,
): Promise<string> {
  const later = await storeRenditions(work, plan, plan.laterRungs, encodeCommand);
  const ladder = [...renditions, ...later].sort((first, second) => second.shortSide - first.shortSide);

  await storeMasterPlaylist(work, ladder);
  if (downloadFile) return downloadFile;

  await storeDownload(work, largestOf(ladder));
  return DOWNLOAD_FILE;
}
