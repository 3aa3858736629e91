import { expoPushSender } from '../services/expoPushSender.ts';
import type { Services } from '../services/services.ts';
import { paymentGatewayFrom } from './gatewaySettings.ts';
import { messageChannelFrom } from './mailSettings.ts';
import { mediaStoreFrom } from './mediaSettings.ts';
import type { Settings } from './settings.ts';

export async function realServices(settings: Settings): Promise<Services> {
  return {
    media: await mediaStoreFrom(settings),
    messageChannel: messageChannelFrom(settings),
    paymentGateway: paymentGatewayFrom(settings),
    push: expoPushSender(settings.EXPO_ACCESS_TOKEN),
  };
}
