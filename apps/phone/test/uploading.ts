import { addEpisode } from '@studio/server/test/builders/episodes';
import { makeClip, paddedTo } from '@studio/server/test/clips';
import type { Company } from '@studio/server/test/startCompany';
import { phoneOf, type Phone } from './phone.tsx';

export const MIB = 1024 * 1024;

export async function tenMibVideo() {
  return paddedTo(10 * MIB, await makeClip());
}

/** An editor's phone, showing an episode that is in editing. */
export async function openEditorsPhone(company: Company) {
  const episode = await addEpisode(company, { stage: 'editing' });
  const phone = await phoneOf(company, episode.editor);

  await phone.tap('Open the episode');
  return { ...episode, phone };
}

export async function uploadFromGallery(phone: Phone, bytes: Uint8Array) {
  phone.device.videos.pick.mockResolvedValueOnce(phone.device.files.add(bytes));

  await phone.tap(/^(Upload the video|Upload a new version)$/);
  await phone.tap('From the gallery');
}

/** The next image that the phone's owner picks. */
export async function putImageInGallery(phone: Phone) {
  const image = await makeClip({ encoding: '-frames:v 1', extension: 'png' });
  phone.device.photos.pick.mockResolvedValueOnce([phone.device.files.add(image)]);
}

/** The chunk that starts there never reaches the server, and gets no answer. */
function holdChunkAt(phone: Phone, offset: number) {
  phone.network.intercept((request, _response, forward) => {
    if (request.headers['upload-offset'] !== String(offset)) forward();
  });
}

/** The record of requests starts afresh. */
export async function relaunchOnClearLink(phone: Phone) {
  phone.network.dropConnections();
  phone.network.intercept();
  phone.network.requests.length = 0;
  await phone.launch();
}

export function chunkOffsetsFrom(phone: Phone) {
  const chunks = phone.network.requests.filter(({ method }) => method === 'PATCH');
  return chunks.map(({ headers }) => Number(headers['upload-offset']));
}

/** The next document that the phone's owner picks. */
export function putDocumentOnPhone(phone: Phone, name: string, bytes: Uint8Array) {
  phone.device.pickDocument.mockResolvedValueOnce({ name, size: bytes.length, bytes: async () => bytes });
}

export async function uploadUntilFortyPercent(phone: Phone, video: Uint8Array) {
  holdChunkAt(phone, 4 * MIB);
  await uploadFromGallery(phone, video);
  await phone.see('Uploading, 40%');
}
