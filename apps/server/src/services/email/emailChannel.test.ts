import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { messageChannelFrom } from '../../startup/mailSettings.ts';
import { MessageRejected, type OutgoingMessage } from '../MessageChannel.ts';
import { emailChannel } from './emailChannel.ts';

const ADDRESS = 'sales@studio.example';

const REPLY: OutgoingMessage = {
  messageId: '<reply@studio.example>',
  to: 'rana@bakery.example',
  senderName: 'نور',
  subject: 'Re: الأسعار',
  text: 'أهلاً رنا',
  attachments: [],
  references: ['<first@bakery.example>', '<second@bakery.example>'],
  isAutomatic: false,
};

/** A real SMTP server, without TLS. It answers every recipient with `responseCode`, if that is given. */
async function startSmtp(responseCode?: number) {
  const received: ParsedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username }, _session, done) => done(null, { user: username }),
    onRcptTo: (_address, _session, done) =>
      done(responseCode ? Object.assign(new Error('No'), { responseCode }) : null),
    async onData(stream, _session, done) {
      received.push(await simpleParser(stream));
      done();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise<void>((resolve) => server.close(resolve)));

  const { port } = server.server.address() as AddressInfo;
  const local = {
    host: '127.0.0.1',
    port,
    secure: false,
    requireTLS: false,
    auth: { user: 'sales', pass: 'secret' },
  };
  return { port, received, channel: emailChannel({ address: ADDRESS, smtp: local, imap: local }) };
}

test('a reply arrives with its threading headers', async () => {
  const { channel, received } = await startSmtp();

  await channel.send(REPLY);

  const { messageId, references } = REPLY;
  expect(received).toMatchObject([{ messageId, references, inReplyTo: '<second@bakery.example>' }]);
});

test('Arabic survives in the name, the subject and the text', async () => {
  const { channel, received } = await startSmtp();

  await channel.send(REPLY);

  expect(received).toMatchObject([
    { from: { value: [{ name: 'نور' }] }, subject: 'Re: الأسعار', text: 'أهلاً رنا' },
  ]);
});

test('only mail that no person wrote is labelled as automatic', async () => {
  const { channel, received } = await startSmtp();

  await channel.send({ ...REPLY, isAutomatic: true });
  await channel.send(REPLY);

  expect(received.map((mail) => mail.headers.get('auto-submitted'))).toEqual(['auto-generated', undefined]);
});

test('a line break in a subject adds no header', async () => {
  const { channel, received } = await startSmtp();

  await channel.send({ ...REPLY, subject: 'Hello\r\nX-Extra: yes' });

  expect(received).toMatchObject([{ subject: 'Hello X-Extra: yes' }]);
});

test.each([
  { responseCode: 550, isFinal: true },
  { responseCode: 451, isFinal: false },
])('a $responseCode is final: $isFinal', async ({ responseCode, isFinal }) => {
  const { channel } = await startSmtp(responseCode);

  await expect(channel.send(REPLY)).rejects.toSatisfy(
    (error) => error instanceof MessageRejected === isFinal,
  );
});

test('the configured channel sends nothing to a server that offers no TLS', async () => {
  const { port } = await startSmtp();
  const server = `sales:secret@127.0.0.1:${port}`;

  const channel = messageChannelFrom({
    MAIL_ADDRESS: ADDRESS,
    SMTP_URL: `smtp://${server}`,
    IMAP_URL: `imaps://${server}`,
  });

  await expect(channel?.send(REPLY)).rejects.toThrow(/STARTTLS/);
});

test('a stray % in a password does not stop the server from starting', () => {
  const server = 'sales:100%sure@mail.example';

  const channel = messageChannelFrom({
    MAIL_ADDRESS: ADDRESS,
    SMTP_URL: `smtps://${server}`,
    IMAP_URL: `imaps://${server}`,
  });

  expect(channel).toBeDefined();
});
