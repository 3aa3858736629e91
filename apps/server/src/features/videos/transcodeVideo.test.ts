import { getReview } from '@studio/domain/videos/endpoints';
import { VIDEO_UPLOAD } from '@studio/domain/videos/video';
import sharp from 'sharp';
import { expect } from 'vitest';
import { addEpisode } from '../../../test/builders/episodes.ts';
import { flaggedAsTurned, makeClip, soundHashOf, streamsOf } from '../../../test/clips.ts';
import { test } from '../../../test/companyTest.ts';
import { noticeKindsOf } from '../../../test/notifications.ts';
import type { Company } from '../../../test/startCompany.ts';
import { systemContext } from '../../context.ts';
import { makeVideoPlayable } from './transcodeVideo.ts';

const H264 = '-c:v libx264 -preset veryfast -pix_fmt yuv420p';
const HEVC = '-c:v libx265 -preset ultrafast -x265-params log-level=none';

async function upload(company: Company, clip: Buffer<ArrayBuffer>) {
  const { editor, episodeId } = await addEpisode(company, { stage: 'editing' });
  const videoId = await editor.upload(VIDEO_UPLOAD, episodeId, clip);

  const version = async () => (await editor.call(getReview, { episodeId })).versions[0];
  const file = async (name: string) =>
    Buffer.from(await (await fetch(`${company.url}${(await version()).link.path}/${name}`)).arrayBuffer());
  const text = async (name: string) => String(await file(name));
  const runFirstPass = async (signal = new AbortController().signal) =>
    makeVideoPlayable.run(await systemContext(company.runtime), { videoId }, { isLast: false, signal });

  return {
    editor,
    version,
    file,
    text,
    runFirstPass,
    sizes: async () => (await text('master.m3u8')).match(/\d+x\d+/g),
    download: async () => file((await version()).downloadFile),
  };
}

async function transcode(company: Company, clip: Parameters<typeof makeClip>[0]) {
  const video = await upload(company, await makeClip(clip));
  await company.runQueuedJobs();
  return video;
}

test('1920×1080 with a 90° flag comes out upright at 1080×1920', async ({ company }) => {
  const video = await upload(company, flaggedAsTurned(await makeClip({ size: '1920x1080', seconds: 0.2 })));

  await company.runQueuedJobs();

  expect(await video.sizes()).toEqual(['480x852', '240x426', '1080x1920', '720x1280']);
  expect((await streamsOf(await video.file('1080p.m4s')))[0]).not.toHaveProperty('side_data_list');
});

test('720×1280 is not enlarged', async ({ company }) => {
  const video = await transcode(company, { size: '720x1280', seconds: 0.2 });

  expect(await video.sizes()).toEqual(['480x852', '240x426', '720x1280']);
});

test('silent 10-bit HLG becomes 8-bit BT.709 with no sound track', async ({ company }) => {
  const hlg = '-pix_fmt yuv420p10le -color_trc arib-std-b67 -color_primaries bt2020 -colorspace bt2020nc';
  const video = await transcode(company, { encoding: `${HEVC} ${hlg} -an` });

  expect(await streamsOf(await video.download())).toMatchObject([
    { pix_fmt: 'yuv420p', color_transfer: 'bt709', color_primaries: 'bt709', color_space: 'bt709' },
  ]);
  expect(await video.text('master.m3u8')).not.toContain('mp4a');
});

test.for([
  ['HEVC', { encoding: `${HEVC} -pix_fmt yuv420p` }],
  ['ProRes of an odd size', { encoding: '-c:v prores_ks -c:a pcm_s16le', size: '321x181', extension: 'mov' }],
  ['Matroska with its sound first', { encoding: `-map 1 -map 0 ${H264}`, extension: 'mkv' }],
] as const)('%s downloads as an H.264 MP4', async ([, clip], { company }) => {
  const video = await transcode(company, clip);

  expect(await streamsOf(await video.download())).toMatchObject([
    { codec_tag_string: 'avc1', pix_fmt: 'yuv420p', width: 320, height: 180 },
    { codec_name: 'aac' },
  ]);
});

test('a variable frame rate keeps its frames and its length', async ({ company }) => {
  const encoding = `-vf select='lt(n,10)+gte(n,25)' -fps_mode vfr ${HEVC} -pix_fmt yuv420p`;
  const video = await transcode(company, { seconds: 3, encoding });

  const [picture] = await streamsOf(await video.download());

  expect(picture.nb_read_packets).toBe('15');
  expect(Number(picture.duration)).toBeCloseTo(3, 0);
});

test('footage that was trimmed away stays away', async ({ company }) => {
  const video = await transcode(company, { seconds: 3, encoding: H264, remux: '-ss 2 -i clip.mp4' });

  expect((await streamsOf(await video.file('180p.m4s')))[0].nb_read_packets).toBe('10');
});

test('an H.264 MP4 downloads as it was uploaded', async ({ company }) => {
  const clip = await makeClip();
  const video = await upload(company, clip);

  await company.runQueuedJobs();

  expect(clip.equals(await video.download())).toBe(true);
});

test('an ordinary export plays at full quality before anything is encoded', async ({ company }) => {
  const video = await upload(company, await makeClip({ size: '1280x720' }));

  await video.runFirstPass();

  expect(await video.sizes()).toEqual(['1280x720']);
});

test("an export's stereo AAC sound is copied byte for byte", async ({ company }) => {
  const clip = await makeClip({ encoding: `${H264} -g 10 -ac 2` });
  const video = await upload(company, clip);

  await video.runFirstPass();

  expect(await soundHashOf(await video.file('180p.m4s'))).toBe(await soundHashOf(clip));
});

test("an export's surround sound becomes stereo", async ({ company }) => {
  const video = await transcode(company, { encoding: `${H264} -g 10 -ac 6` });

  const [, sound] = await streamsOf(await video.file('180p.m4s'));

  expect(sound).toMatchObject({ codec_name: 'aac', channels: 2 });
});

test('a copied rendition and an encoded one share their segments', async ({ company }) => {
  const video = await transcode(company, { size: '640x360', seconds: 6, encoding: `${H264} -g 13` });
  const lengthsIn = async (playlist: string) => (await video.text(playlist)).match(/(?<=EXTINF:)\d+\.\d/g);

  expect(await lengthsIn('360p.m3u8')).toEqual(['2.6', '2.6', '0.8']);
  expect(await lengthsIn('240p.m3u8')).toEqual(['2.6', '2.6', '0.8']);
});

test('the master playlist gives the true codecs', async ({ company }) => {
  const video = await transcode(company, { encoding: `${H264} -profile:v main -level 3.1` });

  expect(await video.text('master.m3u8')).toContain('CODECS="avc1.4d401f,mp4a.40.2"');
});

test('the master playlist gives the true bandwidth', async ({ company }) => {
  const video = await transcode(company, { seconds: 2 });
  const measured = ((await video.file('180p.m4s')).length * 8) / 2;

  const [, declared] = (await video.text('master.m3u8')).match(/:BANDWIDTH=(\d+)/);

  expect(Number(declared) / measured).toBeGreaterThan(0.9);
  expect(Number(declared) / measured).toBeLessThan(1.1);
});

test("the poster has the video's shape", async ({ company }) => {
  const video = await transcode(company, { size: '180x320' });

  expect(await sharp(await video.file('thumbnail.webp')).metadata()).toMatchObject({
    width: 180,
    height: 320,
  });
});

test('a pass that was cut off is finished by its retry', async ({ company }) => {
  const video = await upload(company, await makeClip());
  await expect(video.runFirstPass(AbortSignal.abort())).rejects.toMatchObject({ name: 'AbortError' });

  await company.runQueuedJobs();

  expect(await video.version()).toMatchObject({ state: 'draft', hasEveryRendition: true });
});

test('a repeated first pass leaves the whole ladder in place', async ({ company }) => {
  const video = await transcode(company, { size: '640x360' });

  await video.runFirstPass();

  expect(await video.sizes()).toEqual(['640x360', '426x240']);
});

test('the editor is told when a video cannot be processed', async ({ company }) => {
  const video = await upload(company, await makeClip());
  company.runtime.log.level = 'silent';
  await company.services.media.removeAll((await video.version()).id);

  await company.runQueuedJobs();

  expect((await video.version()).state).toBe('failed');
  expect(await noticeKindsOf(video.editor)).toEqual(['video_failed']);
});

test('a version whose worker is killed at every attempt ends as failed', async ({ company }) => {
  const video = await upload(company, await makeClip());
  const { queue } = company.runtime;
  const { name, retryLimit } = makeVideoPlayable;

  // This is what the queue does with a job whose worker has gone silent.
  for (let retries = 0; retries <= retryLimit; retries += 1) {
    const [attempt] = await queue.fetch(name, { ignoreStartAfter: true });
    await queue.fail(name, attempt.id);
  }
  await company.runQueuedJobs();

  expect((await video.version()).state).toBe('failed');
});
