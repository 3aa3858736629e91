import { hash } from 'node:crypto';
import { simpleParser, type ParsedMail } from 'mailparser';
import type { IncomingMessage } from '../MessageChannel.ts';

const MAX_TEXT_LENGTH = 20_000;
const MAX_NAME_LENGTH = 120;
const MAX_HEADER_LENGTH = 254;
const MOST_LISTED = 50;
const MAX_HEADER_BLOCK_BYTES = 100_000;

const SIGNS_OF_AUTOMATIC_MAIL: Record<string, RegExp> = {
  'auto-submitted': /^(?!no\b)/i,
  'return-path': /^<>$/,
  precedence: /^(bulk|list|junk|auto_reply)$/i,
  'list-id': /./,
  'list-unsubscribe': /./,
  'x-auto-response-suppress': /\b(all|dr|autoreply)\b/i,
  'content-type': /^multipart\/report/i,
  from: /mailer-daemon@/i,
};

function isAutomatic({ headerLines }: ParsedMail): boolean {
  return Object.entries(SIGNS_OF_AUTOMATIC_MAIL).some(([header, sign]) =>
    headerLines.some(
      ({ key, line }) => key === header && sign.test(line.slice(line.indexOf(':') + 1).trim()),
    ),
  );
}

/** PostgreSQL cannot store a NUL character, and one such message would hold up all that follow it. */
function storable(text: string | undefined, maxLength: number): string {
  return (text ?? '').replaceAll('\0', '').trim().slice(0, maxLength);
}

/** Drops the quoted thread from the end of a reply, with the "… wrote:" line that introduces it. */
function withoutQuotedThread(text: string): string {
  const lines = text.split('\n');
  const lastOwn = lines.findLastIndex((line) => line.trim() !== '' && !line.startsWith('>'));
  if (lastOwn === lines.length - 1) return text;

  // Two patterns, because one that joins them takes minutes on a long line.
  const lastLine = lines[lastOwn] ?? '';
  const introducesQuote = /wrote|كتب/.test(lastLine) && /:[^\p{L}:]*$/u.test(lastLine);
  const own = lines.slice(0, introducesQuote ? lastOwn : lastOwn + 1);
  return own.join('\n').trim() || text;
}

function parseHeadersAlone(source: Buffer): Promise<ParsedMail> {
  const [headers] = source.toString('utf8', 0, MAX_HEADER_BLOCK_BYTES).split(/\r?\n\r?\n/);
  return simpleParser(`${headers}\r\n\r\n`);
}

export async function parseEmail(source: Buffer, ownAddress: string): Promise<IncomingMessage> {
  // A message that the parser refuses is still a lead, and must not hold up all that follow it.
  const mail = await simpleParser(source, { skipImageLinks: true, skipTextToHtml: true }).catch(() =>
    parseHeadersAlone(source),
  );

  const [sender] = mail.from?.value ?? [];
  const address = storable(sender?.address, MAX_HEADER_LENGTH).toLowerCase();
  const references = new Set([mail.references ?? [], mail.inReplyTo ?? []].flat());
  const fileNames = mail.attachments.flatMap((attachment) => attachment.filename ?? []);

  return {
    messageId: storable(mail.messageId, MAX_HEADER_LENGTH) || `<${hash('sha256', source)}@content.invalid>`,
    from: { address, name: storable(sender?.name, MAX_NAME_LENGTH) },
    subject: storable(mail.subject, MAX_HEADER_LENGTH),
    text: withoutQuotedThread(storable(mail.text, MAX_TEXT_LENGTH)),
    attachmentNames: fileNames.slice(0, MOST_LISTED).map((name) => storable(name, MAX_NAME_LENGTH)),
    references: [...references]
      .slice(-MOST_LISTED)
      .map((reference) => storable(reference, MAX_HEADER_LENGTH)),
    isAutomatic: isAutomatic(mail) || address === '' || address === ownAddress.toLowerCase(),
  };
}
