import { createExpoPushSender } from '../services/expoPushSender.ts';
import type { Services } from '../services/services.ts';
import { gatewayFrom } from './gatewaySettings.ts';
import { configuredEmail } from './mailSettings.ts';
import { mediaStoreFrom } from './mediaSettings.ts';
import type { Settings } from './settings.ts';

export async function realServices(settings: Settings): Promise<Services> {
  return {
    media: await mediaStoreFrom(settings),
    messageChannel: configuredEmail(settings),
    paymentGateway: gatewayFrom(settings),
    push: createExpoPushSender(settings.EXPO_ACCESS_TOKEN),
  };
}
