import { ImapFlow, type ImapFlowOptions } from 'imapflow';

// The text comes before the attachments, which are not kept.
const MAX_BYTES_READ = 5_000_000;

/** A cursor is the mailbox's UIDVALIDITY and the last UID read. When the first changes, the second means nothing. */
function lastUidRead(cursor: string | null, uidValidity: bigint): number {
  const [validity, uid] = cursor?.split(' ') ?? [];
  return validity === String(uidValidity) ? Number(uid) : 0;
}

/** Reads the inbox without changing it, over a connection of its own. */
export async function* readMailbox(
  options: ImapFlowOptions,
  cursor: string | null,
  since: Date,
): AsyncGenerator<{ source: Buffer; cursor: string }> {
  const client = new ImapFlow({ ...options, logger: false, disableAutoIdle: true });
  // A lost connection also fails the command in hand. Without a listener it would end the process.
  client.on('error', () => undefined);

  try {
    await client.connect();
    const { uidValidity } = await client.mailboxOpen('INBOX', { readOnly: true });
    const lastUid = lastUidRead(cursor, uidValidity);

    const uids = await client.search({ uid: `${lastUid + 1}:*`, since }, { uid: true });
    if (!uids) throw new Error('The mailbox could not be searched.');

    // A range that starts past the end still matches the last message.
    for (const uid of uids.filter((found) => found > lastUid)) {
      const fetched = await client.fetchOne(
        String(uid),
        { source: { maxLength: MAX_BYTES_READ } },
        { uid: true },
      );
      if (fetched && fetched.source) yield { source: fetched.source, cursor: `${uidValidity} ${uid}` };
    }
    await client.logout();
  } finally {
    client.close();
  }
}
