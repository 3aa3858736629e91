import { randomUUID } from 'node:crypto';
import { updateEpisode } from '@studio/domain/episodes/endpoints';
import { createUploadRequest } from '@studio/domain/media/tus';
import { approveVideo, getReview, sendReadyMessage, withdrawVideo } from '@studio/domain/videos/endpoints';
import { MAX_VIDEO_BYTES, VIDEO_UPLOAD } from '@studio/domain/videos/video';
import { expect } from 'vitest';
import { addEpisode } from '../../../test/builders/episodes.ts';
import { addVideo } from '../../../test/builders/videos.ts';
import { makeClip } from '../../../test/clips.ts';
import { test } from '../../../test/companyTest.ts';
import type { Company, Person } from '../../../test/startCompany.ts';

const [clip, indexFirst, matroska, soundOnly] = await Promise.all([
  makeClip(),
  makeClip({ seconds: 4, remux: '-i clip.mp4 -movflags +faststart' }),
  makeClip({ seconds: 4, extension: 'mkv' }),
  makeClip({ encoding: '-vn' }),
]);

function mostOf(bytes: Buffer<ArrayBuffer>) {
  return bytes.subarray(0, bytes.length * 0.7);
}

async function releaseClip(company: Company) {
  const episode = await addEpisode(company, { stage: 'editing' });
  const { editor, episodeId } = episode;

  const videoId = await editor.upload(VIDEO_UPLOAD, episodeId, clip);
  await company.runQueuedJobs();
  await editor.call(sendReadyMessage, { videoId, message: 'Ready' });

  async function urlFor(person: Person) {
    const { versions } = await person.call(getReview, { episodeId });
    return company.url + versions[0].link.path;
  }
  return { ...episode, videoId, urlFor };
}

test('uploads that finish together get consecutive numbers', async ({ company }) => {
  const { editor, episodeId } = await addEpisode(company, { stage: 'editing' });

  await Promise.all([clip, clip, clip].map((bytes) => editor.upload(VIDEO_UPLOAD, episodeId, bytes)));

  const { versions } = await editor.call(getReview, { episodeId });
  expect(versions.map(({ version }) => version)).toEqual([3, 2, 1]);
});

test("a withdrawn version's number is not used again", async ({ company }) => {
  const { editor, episodeId } = await addEpisode(company, { stage: 'editing' });
  await editor.call(withdrawVideo, await addVideo(company, { editor, episodeId }));

  await editor.upload(VIDEO_UPLOAD, episodeId, clip);

  expect((await editor.call(getReview, { episodeId })).versions).toMatchObject([{ version: 2 }]);
});

test.for([
  ['a text file', 'not_a_video', Buffer.from('Shot list for Tuesday')],
  [
    'a playlist',
    'not_a_video',
    Buffer.from('#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\nother.ts\n#EXT-X-ENDLIST\n'),
  ],
  ['sound alone', 'not_a_video', soundOnly],
  ['an MP4 cut before its index', 'video_truncated', mostOf(clip)],
  ['an MP4 cut after its index', 'video_truncated', mostOf(indexFirst)],
  ['a Matroska file cut short', 'video_truncated', mostOf(matroska)],
] as const)('%s is refused as %s', async ([, code, bytes], { company }) => {
  const { editor, episodeId } = await addEpisode(company, { stage: 'editing' });

  await expect(editor.upload(VIDEO_UPLOAD, episodeId, bytes)).rejects.toMatchObject({ code });
});

test('a video over 10 GB is refused before any of it is sent', async ({ company }) => {
  const { editor, episodeId } = await addEpisode(company, { stage: 'editing' });
  const target = { id: randomUUID(), purpose: VIDEO_UPLOAD, refId: episodeId };

  const response = await editor.send(createUploadRequest(target, MAX_VIDEO_BYTES + 1));

  expect(await response.json()).toMatchObject({ code: 'file_too_large' });
});

test("an editor cannot upload to a colleague's episode", async ({ company }) => {
  const { episodeId } = await addEpisode(company, { stage: 'editing' });
  const colleague = await company.hire('editor');

  await expect(colleague.upload(VIDEO_UPLOAD, episodeId, clip)).rejects.toMatchObject({ code: 'not_found' });
});

test('the publisher cannot upload', async ({ company }) => {
  const { publisher, episodeId } = await addEpisode(company, { stage: 'editing' });

  await expect(publisher.upload(VIDEO_UPLOAD, episodeId, clip)).rejects.toMatchObject({ code: 'forbidden' });
});

test.for(['filming', 'promotion'] as const)('no version is taken during %s', async (stage, { company }) => {
  const { editor, episodeId } = await addEpisode(company, { stage });

  await expect(editor.upload(VIDEO_UPLOAD, episodeId, clip)).rejects.toMatchObject({
    code: 'closed_to_edits',
  });
});

test('during editing the client can stream', async ({ company }) => {
  const { client, urlFor } = await releaseClip(company);

  expect((await fetch(`${await urlFor(client.login)}/master.m3u8`)).status).toBe(200);
});

test('during editing the client cannot download', async ({ company }) => {
  const { client, urlFor } = await releaseClip(company);

  expect((await fetch(`${await urlFor(client.login)}/original.mp4`)).status).toBe(404);
});

test('once editing has ended the client downloads, by ranges too', async ({ company }) => {
  const { client, videoId, urlFor } = await releaseClip(company);
  await client.login.call(approveVideo, { videoId });

  const response = await fetch(`${await urlFor(client.login)}/original.mp4`, {
    headers: { range: 'bytes=100-' },
  });

  expect(clip.subarray(100).equals(await response.bytes())).toBe(true);
});

test("an editor's links stop working when the episode is taken from them", async ({ company }) => {
  const { editor, episodeId, urlFor } = await releaseClip(company);
  const url = await urlFor(editor);
  const operations = await company.hire('operations');

  await operations.call(updateEpisode, { episodeId, team: { editor: null } });

  for (const name of ['master.m3u8', '180p.m3u8', '180p.m4s', 'original.mp4', 'thumbnail.webp']) {
    expect((await fetch(`${url}/${name}`)).status).toBe(404);
  }
});

test('the master playlist is not cached, since it grows', async ({ company }) => {
  const { editor, urlFor } = await releaseClip(company);

  const response = await fetch(`${await urlFor(editor)}/master.m3u8`);

  expect(response.headers.get('cache-control')).toBe('no-store');
});
