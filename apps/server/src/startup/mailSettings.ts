import querystring from 'node:querystring';
import { z } from 'zod';
import { emailChannel, type MailServer } from '../services/email/emailChannel.ts';
import type { MessageChannel } from '../services/MessageChannel.ts';
import { StartupProblem } from './StartupProblem.ts';

const USUAL_PORTS: Record<string, number> = { 'smtp:': 587, 'smtps:': 465, 'imaps:': 993 };

export const mailSettings = z.object({
  MAIL_ADDRESS: z.email({ error: "the sales mailbox's address" }).optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'an address such as smtps://user:password@host' })
    .optional(),
  IMAP_URL: z.url({ protocol: /^imaps$/, error: 'an address such as imaps://user:password@host' }).optional(),
});

function serverAt(url: string): MailServer {
  const { protocol, hostname, port, username, password } = new URL(url);

  return {
    host: hostname,
    port: Number(port || USUAL_PORTS[protocol]),
    secure: protocol !== 'smtp:',
    // Unlike decodeURIComponent, this takes a stray % for itself and does not throw.
    auth: { user: querystring.unescape(username), pass: querystring.unescape(password) },
  };
}

/** Undefined when mail is not set up at all. */
export function messageChannelFrom(settings: z.infer<typeof mailSettings>): MessageChannel | undefined {
  const { MAIL_ADDRESS: address, SMTP_URL: smtpUrl, IMAP_URL: imapUrl } = settings;

  if (!address && !smtpUrl && !imapUrl) return undefined;
  if (!address || !smtpUrl || !imapUrl) {
    throw new StartupProblem('Set all of MAIL_ADDRESS, SMTP_URL and IMAP_URL, or none of them.');
  }
  return emailChannel({ address, smtp: { ...serverAt(smtpUrl), requireTLS: true }, imap: serverAt(imapUrl) });
}
