import type { Videos } from '@studio/phone/src/device/videos.ts';
import { asLocalFile, pickFiles } from './files.ts';

/** The browser's cache storage outlives a reload, as the phone's documents folder outlives a kill. */
const openShelf = (): Promise<Cache> => caches.open('video-uploads');

export const videos: Videos = {
  pick: async () => (await pickFiles('video/*', 1))[0],

  compress: async () => undefined,

  keep: async ({ uri }, folder) => (await openShelf()).put(`/${folder}`, await fetch(uri)),

  async kept(folder) {
    const response = await (await openShelf()).match(`/${folder}`);
    return response && asLocalFile(await response.blob());
  },

  async discard(folder) {
    const shelf = await openShelf();
    const inFolder = (await shelf.keys()).filter(({ url }) => new URL(url).pathname.startsWith(`/${folder}`));
    await Promise.all(inFolder.map((request) => shelf.delete(request)));
  },

  async saveToGallery(url, fileName, { signal }) {
    const { uri } = asLocalFile(await (await fetch(url, { signal })).blob());

    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
    return 'saved';
  },
};
