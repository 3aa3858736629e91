import type { Runtime } from '@studio/server/context';
import type { createServer } from '@studio/server/createServer';
import { receiveMail } from '@studio/server/features/salesInbox/receiveMail';
import { validate } from '@studio/server/http/input';
import { z } from 'zod';
import type { FakeMessageChannel } from './fakeMessageChannel.ts';

const simulatedMail = z.object({
  from: z.email().default('rana@rana-bakery.example'),
  name: z.string().default('Rana Bakery'),
  subject: z.string().default('Prices'),
  text: z.string().default('Hello, how much would four reels a month cost?'),
});

/** Lets a developer play a lead who writes to the sales mailbox. */
export function simulateInboundMail(
  app: Awaited<ReturnType<typeof createServer>>,
  { queue }: Runtime,
  mailbox: FakeMessageChannel,
): void {
  app.post('/dev/inbound-mail', async (request, reply) => {
    const { from, name, ...content } = validate(simulatedMail, request.body ?? {}, 'en');

    mailbox.arrive({ ...content, from: { name, address: from } });
    await queue.send(receiveMail.name, {});
    return reply.status(202).send();
  });
}
