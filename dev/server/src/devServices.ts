import { openDiskMediaStore } from '@studio/server/services/diskMediaStore';
import type { Services } from '@studio/server/services/services';
import { fakeMessageChannel } from './fakeMessageChannel.ts';
import { localPushSender } from './localPush.ts';

export async function devServices(mediaFolder: string): Promise<Services> {
  return {
    media: await openDiskMediaStore(mediaFolder),
    push: localPushSender,
    messageChannel: fakeMessageChannel(({ to, subject }) => console.log(`Email to ${to}: ${subject}`)),
  };
}
