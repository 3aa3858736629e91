import { fakeMessageChannel } from '@studio/dev-server/fakeMessageChannel';
import { fakePaymentGateway } from '@studio/dev-server/fakePaymentGateway';
import { openDiskMediaStore } from '../src/services/diskMediaStore.ts';
import { fakePushSender } from './fakePushSender.ts';

export async function testServices(mediaFolder: string) {
  return {
    media: await openDiskMediaStore(mediaFolder),
    push: fakePushSender(),
    messageChannel: fakeMessageChannel(),
    paymentGateway: fakePaymentGateway('https://cards.example'),
  };
}
