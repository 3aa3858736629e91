import type { cancelAppointment } from '@studio/domain/appointments/endpoints';
import type { ReactElement } from 'react';
import { FormSheet, TextField, useWriteForm } from '../../forms/index.ts';
import { SheetButton, Text } from '../../ui/index.ts';
import { useText } from './text.ts';

interface ReasonProps {
  /** Any step that takes only a reason. */
  endpoint: typeof cancelAppointment;
  appointmentId: string;
  label: string;
  consequence: string;
}

function ReasonSheet({
  endpoint,
  appointmentId,
  label,
  consequence,
  onClose,
}: ReasonProps & { onClose(): void }): ReactElement {
  const t = useText();
  const form = useWriteForm(endpoint, { defaults: { appointmentId, reason: '' }, onSaved: onClose });

  return (
    <FormSheet title={label} form={form} submitLabel={label} onClose={onClose}>
      <Text color="muted">{consequence}</Text>
      <TextField control={form.control} name="reason" kind="paragraph" optional label={t('reason')} />
    </FormSheet>
  );
}

export function ReasonButton(props: ReasonProps): ReactElement {
  return (
    <SheetButton
      look="danger"
      label={props.label}
      renderSheet={(close) => <ReasonSheet {...props} onClose={close} />}
    />
  );
}
