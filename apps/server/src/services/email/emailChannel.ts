import { MessageRejected, type MessageChannel } from '../MessageChannel.ts';

const TIMEOUT_MS = 30_000;
const FIRST_PERMANENT_FAILURE_CODE = 500;

export interface MailServer {
  host: string;
  port: number;
  /** TLS from the first byte. */
  secure: boolean;
  auth: { user: string; pass: string };
}

interface EmailOptions {
  address: string;
  smtp: MailServer & { requireTLS: boolean };
  imap: MailServer;
}

/** Sends by SMTP and receives by IMAP. Its libraries are large, so they load on first use. */
export function emailChannel({ address, smtp, imap }: EmailOptions): MessageChannel {
  const timeouts = { connectionTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS };

  return {
    messageIdFor: (recordId) => `<${recordId}${address.slice(address.lastIndexOf('@'))}>`,

    async send({ messageId, to, senderName, subject, text, attachments, references, isAutomatic }) {
      const { createTransport } = await import('nodemailer');

      await createTransport({ ...smtp, ...timeouts })
        .sendMail({
          messageId,
          from: { name: senderName, address },
          to: { name: '', address: to },
          subject,
          text,
          attachments: attachments.map(({ fileName, content }) => ({ filename: fileName, content })),
          inReplyTo: references.at(-1),
          references,
          headers: isAutomatic ? { 'Auto-Submitted': 'auto-generated' } : {},
        })
        .catch((error: Error & { responseCode?: number }) => {
          const isPermanent = (error.responseCode ?? 0) >= FIRST_PERMANENT_FAILURE_CODE;
          throw isPermanent ? new MessageRejected(error.message, { cause: error }) : error;
        });
    },

    async *receive(after, since) {
      const { readMailbox } = await import('./readMailbox.ts');
      const { parseEmail } = await import('./parseEmail.ts');

      for await (const { source, cursor } of readMailbox({ ...imap, ...timeouts }, after, new Date(since))) {
        yield { message: await parseEmail(source, address), cursor };
      }
    },
  };
}
