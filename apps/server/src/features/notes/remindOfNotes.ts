import { untranslated } from '@studio/domain/language/language';
import { inTransaction, type ChangeContext } from '../../context.ts';
import { EVERY_MINUTE, type Job } from '../../jobs/job.ts';
import { notify } from '../notifications/notify.ts';

async function remind(context: ChangeContext): Promise<void> {
  const due = await context.tx
    .updateTable('privateNotes')
    .from('clients')
    .set(({ ref }) => ({ remindedFor: ref('remindAt') }))
    .whereRef('clients.id', '=', 'privateNotes.clientId')
    .where('remindAt', '<=', context.now)
    .whereRef('remindedFor', 'is distinct from', 'remindAt')
    .returning(['privateNotes.id', 'authorId', 'clients.name as clientName'])
    .execute();

  // The note's own text stays out, since a push shows on a locked phone.
  for (const { id, authorId, clientName } of due) {
    await notify(context, [authorId], {
      kind: 'note_reminder',
      refId: id,
      title: { en: 'A reminder from your notes', ar: 'تذكير من ملاحظاتك' },
      body: untranslated(clientName),
    });
  }
}

export const remindOfNotes: Job = {
  name: 'remind-of-notes',
  cron: EVERY_MINUTE,
  run: (context) => inTransaction(context, remind),
};
