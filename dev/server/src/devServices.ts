import { openDiskMediaStore } from '@studio/server/services/diskMediaStore';
import type { Services } from '@studio/server/services/services';
import { fakeMessageChannel } from './fakeMessageChannel.ts';

export async function devServices(mediaFolder: string): Promise<Services> {
  return {
    media: await openDiskMediaStore(mediaFolder),
    messageChannel: fakeMessageChannel(({ to, subject }) => console.log(`Email to ${to}: ${subject}`)),
  };
}
