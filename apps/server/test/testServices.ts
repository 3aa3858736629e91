import { fakeMessageChannel } from '@studio/dev-server/fakeMessageChannel';
import { openDiskMediaStore } from '../src/services/diskMediaStore.ts';

export async function testServices(mediaFolder: string) {
  return {
    media: await openDiskMediaStore(mediaFolder),
    messageChannel: fakeMessageChannel(),
  };
}
