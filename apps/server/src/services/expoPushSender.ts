import { ANDROID_CHANNEL, type PushMessage } from '@studio/domain/push/endpoints';
import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from 'expo-server-sdk';
import type { PushFailure, PushSender, PushTicket } from './PushSender.ts';

function toExpoMessage(message: PushMessage): ExpoPushMessage {
  // Without a sound iOS stays silent, and at normal priority a sleeping Android phone waits.
  return {
    ...message,
    sound: 'default',
    priority: 'high',
    channelId: ANDROID_CHANNEL,
    threadId: message.data.refId,
  };
}

/** Takes the error's code and not its message, which quotes the token. */
function failureOf({ details }: ExpoPushErrorReceipt): PushFailure {
  const reason = details?.error ?? 'Unknown';

  if (reason === 'DeviceNotRegistered') return { status: 'dead', reason };
  return { status: reason === 'MessageRateExceeded' ? 'busy' : 'failed', reason };
}

export function expoPushSender(accessToken?: string): PushSender {
  const expo = new Expo({ accessToken });

  return {
    async send(messages) {
      // One malformed token would get the whole batch refused.
      const sendable = messages.filter((message) => Expo.isExpoPushToken(message.to));
      const tickets =
        sendable.length > 0 ? await expo.sendPushNotificationsAsync(sendable.map(toExpoMessage)) : [];

      return messages.map((message): PushTicket => {
        const ticket = tickets[sendable.indexOf(message)];
        if (!ticket) return { status: 'dead', reason: 'NotAnExpoToken' };
        return ticket.status === 'ok' ? { status: 'ok', ticketId: ticket.id } : failureOf(ticket);
      });
    },

    async receipts(ticketIds) {
      const receipts = Object.entries(await expo.getPushNotificationReceiptsAsync(ticketIds));
      return Object.fromEntries(
        receipts.map(([ticketId, receipt]) => [
          ticketId,
          receipt.status === 'ok' ? receipt : failureOf(receipt),
        ]),
      );
    },
  };
}
