import type { MediaStore } from './MediaStore.ts';
import type { MessageChannel } from './MessageChannel.ts';
import type { PaymentGateway } from './PaymentGateway.ts';
import type { PushSender } from './PushSender.ts';

/** Everything outside the process and its database. Each entry point hands its own in. */
export interface Services {
  media: MediaStore;
  push: PushSender;
  /** Absent on a server without mail settings. */
  messageChannel?: MessageChannel;
  /** Absent on a server without gateway settings. */
  paymentGateway?: PaymentGateway;
}
