import { randomUUID } from 'node:crypto';
import { CHAT_UPLOADS } from '@studio/domain/chat/message';
import { deleteMessage, sendMessage } from '@studio/domain/chat/messageEndpoints';
import { STAMP_UPLOAD } from '@studio/domain/company/endpoints';
import { DESIGN_IMAGE_UPLOAD } from '@studio/domain/designTasks/designTask';
import { deliverDesign, trashDesignTask } from '@studio/domain/designTasks/endpoints';
import { finishUpload, IMAGE_FILES } from '@studio/domain/media/endpoints';
import { createUploadRequest, uploadChunkRequest } from '@studio/domain/media/tus';
import { EDIT_IMAGE_UPLOAD, requestEdit, withdrawEditRequest } from '@studio/domain/videos/editRequests';
import { withdrawVideo } from '@studio/domain/videos/endpoints';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { addDirectChat } from '../../../test/builders/chats.ts';
import { addProspect } from '../../../test/builders/clientMoney.ts';
import { addDesignTask } from '../../../test/builders/designTasks.ts';
import { addEpisode } from '../../../test/builders/episodes.ts';
import { addVideo } from '../../../test/builders/videos.ts';
import { test } from '../../../test/companyTest.ts';
import { picture } from '../../../test/pictures.ts';
import type { Company } from '../../../test/startCompany.ts';
import { clearAbandonedUploads } from './clearAbandonedUploads.ts';
import { releaseUnusedMedia } from './releaseUnusedMedia.ts';

const PHOTO = await picture().resize(16).jpeg().toBuffer();

/** Runs the jobs now, and again after so many days. */
async function letDaysPass(company: Company, days: number) {
  await company.runJob(releaseUnusedMedia.name);
  company.clock.advance({ days });
  await company.runJob(releaseUnusedMedia.name);
  await company.runJob(clearAbandonedUploads.name);
}

async function isKept(company: Company, mediaId: string) {
  return (await company.services.media.sizeOf(`${mediaId}/${IMAGE_FILES.full}`)) !== undefined;
}

/** A chat photo that has been uploaded, and whose message has not been sent. */
async function uploadPhoto(company: Company) {
  const { huda, conversationId } = await addDirectChat(company);
  const mediaId = await huda.upload(CHAT_UPLOADS.image, conversationId, PHOTO);
  const send = () => huda.call(sendMessage, { id: mediaId, conversationId, type: 'image', mediaId });

  return { huda, conversationId, mediaId, send };
}

async function askForEditWithImage(company: Company) {
  const episode = await addEpisode(company, { stage: 'editing' });
  const { videoId } = await addVideo(company, episode);
  const author = episode.client.login;
  const imageId = await author.upload(EDIT_IMAGE_UPLOAD, videoId, PHOTO);
  const request = await author.call(requestEdit, {
    id: randomUUID(),
    videoId,
    text: 'This logo',
    imageIds: [imageId],
  });

  return { author, editor: episode.editor, videoId, imageId, requestId: request.id };
}

test('a file that was never attached is kept for 90 days', async ({ company }) => {
  const { mediaId } = await uploadPhoto(company);

  await letDaysPass(company, 90);

  expect(await isKept(company, mediaId)).toBe(true);
});

test('a file that was never attached is cleared after 90 days', async ({ company }) => {
  const { mediaId } = await uploadPhoto(company);

  await letDaysPass(company, 91);

  expect(await isKept(company, mediaId)).toBe(false);
});

test('a photo whose message is sent weeks after its upload stays', async ({ company }) => {
  const { mediaId, send } = await uploadPhoto(company);
  await letDaysPass(company, 40);

  await send();
  await letDaysPass(company, 91);

  expect(await isKept(company, mediaId)).toBe(true);
});

test('a phone that still holds a cleared photo can send it again under the same id', async ({ company }) => {
  const { huda, conversationId, mediaId, send } = await uploadPhoto(company);
  const target = { id: mediaId, purpose: CHAT_UPLOADS.image, refId: conversationId };
  await letDaysPass(company, 91);

  await huda.send(createUploadRequest(target, PHOTO.length));
  await huda.send(uploadChunkRequest(mediaId, 0, PHOTO));
  await huda.call(finishUpload, { mediaId });
  await send();

  expect(await isKept(company, mediaId)).toBe(true);
});

test("a deleted message's photo is cleared", async ({ company }) => {
  const { huda, mediaId, send } = await uploadPhoto(company);

  await huda.call(deleteMessage, { messageId: (await send()).id });
  await letDaysPass(company, 91);

  expect(await isKept(company, mediaId)).toBe(false);
});

test('the 90 days count from the last use, and not from the upload', async ({ company }) => {
  const { huda, mediaId, send } = await uploadPhoto(company);
  const message = await send();
  await letDaysPass(company, 365);

  await huda.call(deleteMessage, { messageId: message.id });
  await letDaysPass(company, 30);

  expect(await isKept(company, mediaId)).toBe(true);
});

test('the images of a design task in the trash stay', async ({ company }) => {
  const { id, designer, requester } = await addDesignTask(company);
  const imageId = await designer.upload(DESIGN_IMAGE_UPLOAD, id, PHOTO);
  await designer.call(deliverDesign, { id, imageIds: [imageId] });

  await requester.call(trashDesignTask, { id, reason: 'Asked twice' });
  await letDaysPass(company, 91);

  expect(await isKept(company, imageId)).toBe(true);
});

test('a replaced stamp stays for the contract that was signed under it', async ({ company }) => {
  const { sign } = await addProspect(company);
  const manager = await company.hire('management');
  const stampId = await manager.upload(STAMP_UPLOAD, undefined, PHOTO);
  await company.db.updateTable('company').set({ stampId }).execute();
  await sign();

  await company.db.updateTable('company').set({ stampId: null }).execute();
  await letDaysPass(company, 91);

  expect(await isKept(company, stampId)).toBe(true);
});

test('a new table keeps its files, even without a foreign key', async ({ company }) => {
  const { mediaId } = await uploadPhoto(company);
  await sql`create table props as select ${sql.lit(mediaId)}::uuid as photo`.execute(company.db);

  await letDaysPass(company, 91);
  await sql`drop table props`.execute(company.db);

  expect(await isKept(company, mediaId)).toBe(true);
});

test("a withdrawn edit request's image is cleared", async ({ company }) => {
  const { author, requestId, imageId } = await askForEditWithImage(company);

  await author.call(withdrawEditRequest, { requestId });
  await letDaysPass(company, 91);

  expect(await isKept(company, imageId)).toBe(false);
});

test('the image of a request on a withdrawn version is cleared', async ({ company }) => {
  const { editor, videoId, imageId } = await askForEditWithImage(company);

  await editor.call(withdrawVideo, { videoId });
  await letDaysPass(company, 91);

  expect(await isKept(company, imageId)).toBe(false);
});
