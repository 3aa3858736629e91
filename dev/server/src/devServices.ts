import { openDiskMediaStore } from '@studio/server/services/diskMediaStore';
import type { Services } from '@studio/server/services/services';
import { localPushSender } from './localPush.ts';

export async function devServices(mediaFolder: string): Promise<Services> {
  return {
    media: await openDiskMediaStore(mediaFolder),
    push: localPushSender,
  };
}
