import { fakeMessageChannel } from '@studio/dev-server/fakeMessageChannel';
import { openDiskMediaStore } from '../src/services/diskMediaStore.ts';
import { fakePushSender } from './fakePushSender.ts';

export async function testServices(mediaFolder: string) {
  return {
    media: await openDiskMediaStore(mediaFolder),
    push: fakePushSender(),
    messageChannel: fakeMessageChannel(),
  };
}
