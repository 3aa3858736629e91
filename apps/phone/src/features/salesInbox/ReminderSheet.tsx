import { cancelLeadReminder, setLeadReminder } from '@studio/domain/salesInbox/endpoints';
import type { Lead } from '@studio/domain/salesInbox/lead';
import type { ReactElement } from 'react';
import { DateTimeField, FormSheet, TextField, useWriteForm } from '../../forms/index.ts';
import { WriteButton } from '../../ui/index.ts';
import { useText } from './text.ts';

export function ReminderSheet({ lead, onClose }: { lead: Lead; onClose(): void }): ReactElement {
  const t = useText();
  const form = useWriteForm(setLeadReminder, {
    defaults: { leadId: lead.id, remindAt: lead.remindAt ?? undefined, note: lead.remindNote },
    onSaved: onClose,
  });

  return (
    <FormSheet title={t('remindMe')} form={form} onClose={onClose}>
      <DateTimeField control={form.control} name="remindAt" label={t('reminderTime')} />
      <TextField control={form.control} name="note" optional label={t('reminderNote')} />
      {lead.remindAt ? (
        <WriteButton
          look="plain"
          label={t('cancelReminder')}
          endpoint={cancelLeadReminder}
          input={{ leadId: lead.id }}
          onDone={onClose}
        />
      ) : null}
    </FormSheet>
  );
}
