import { expect, test } from 'vitest';
import { parseEmail } from './parseEmail.ts';

const FROM_RANA = 'From: Rana Aziz <Rana@Bakery.example>';

function parse(headers: string[], body: string | Buffer = 'Hello') {
  const source = Buffer.concat([Buffer.from(`${headers.join('\r\n')}\r\n\r\n`), Buffer.from(body)]);
  return parseEmail(source, 'sales@studio.example');
}

test("a person's reply gives its sender and its thread", async () => {
  const email = await parse([FROM_RANA, 'Message-ID: <c@x>', 'References: <a@x>', 'In-Reply-To: <b@x>']);

  expect(email).toMatchObject({
    messageId: '<c@x>',
    from: { name: 'Rana Aziz', address: 'rana@bakery.example' },
    references: ['<a@x>', '<b@x>'],
    isAutomatic: false,
  });
});

test.each([
  'Auto-Submitted: auto-replied',
  'Return-Path: <>',
  'Precedence: bulk',
  'List-Id: <news.bakery.example>',
  'List-Unsubscribe: <mailto:stop@bakery.example>',
  'X-Auto-Response-Suppress: All',
  'Content-Type: multipart/report; boundary=x',
])('mail with "%s" is automatic', async (header) => {
  expect(await parse([FROM_RANA, header])).toMatchObject({ isAutomatic: true });
});

test.each(['MAILER-DAEMON@bakery.example', 'sales@studio.example'])(
  'mail from %s is automatic',
  async (address) => {
    expect(await parse([`From: ${address}`])).toMatchObject({ isAutomatic: true });
  },
);

test('"Auto-Submitted: no" is from a person', async () => {
  expect(await parse([FROM_RANA, 'Auto-Submitted: no'])).toMatchObject({ isAutomatic: false });
});

test('Arabic in the Windows code page is read', async () => {
  const body = Buffer.from([0xe3, 0xd1, 0xcd, 0xc8, 0xc7]);

  const email = await parse([FROM_RANA, 'Content-Type: text/plain; charset=windows-1256'], body);

  expect(email.text).toBe('مرحبا');
});

test('mail that is only HTML becomes text', async () => {
  const email = await parse([FROM_RANA, 'Content-Type: text/html'], '<p>Eight <b>reels</b></p>');

  expect(email.text).toBe('Eight reels');
});

test('the quoted thread under a reply is dropped', async () => {
  const email = await parse([FROM_RANA], 'Agreed.\r\n\r\nOn Sunday, Noor wrote:\r\n> It is $1,200\r\n');

  expect(email.text).toBe('Agreed.');
});

test('answers written between quoted lines are kept', async () => {
  const email = await parse([FROM_RANA], '> How many?\r\nEight\r\n> When?\r\nSunday');

  expect(email.text).toBe('> How many?\nEight\n> When?\nSunday');
});

test('mail without a Message-ID is known by its content', async () => {
  const emails = await Promise.all(['One', 'One', 'Two'].map((body) => parse([FROM_RANA], body)));

  expect(new Set(emails.map((email) => email.messageId)).size).toBe(2);
});

test('a character that the database cannot store is dropped', async () => {
  expect((await parse([FROM_RANA], 'Hel\0lo')).text).toBe('Hello');
});

test('mail whose body cannot be parsed still gives its sender and subject', async () => {
  const headers = [FROM_RANA, 'Subject: Prices', 'Content-Type: multipart/mixed; boundary=x'];
  const tooManyParts = '--x\r\n\r\nHello\r\n'.repeat(1100);

  const email = await parse(headers, tooManyParts);

  expect(email).toMatchObject({ from: { address: 'rana@bakery.example' }, subject: 'Prices' });
});

test('mail with too long a header still gives its sender', async () => {
  const email = await parse([FROM_RANA, `X-Filler: ${'x'.repeat(3_000_000)}`]);

  expect(email.from.address).toBe('rana@bakery.example');
});

test('a very long line that nearly introduces a quote is kept', async () => {
  const line = `${'wrote'.repeat(1900)}${':'.repeat(10_000)}x`;

  expect((await parse([FROM_RANA], `${line}\r\n> Quoted`)).text).toBe(line);
});

test("a name in place of the sender's address is no address", async () => {
  expect(await parse(['From: <سارة>'])).toMatchObject({ from: { address: '' }, isAutomatic: true });
});
