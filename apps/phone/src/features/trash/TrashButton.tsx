import type { Endpoint } from '@studio/domain/api/endpoint';
import type { deletion } from '@studio/domain/trash/endpoints';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useMayCall } from '../../accounts/hooks.ts';
import { FormSheet, TextField, useWriteForm } from '../../forms/index.ts';
import { SheetButton, Text, useToast } from '../../ui/index.ts';
import { useText } from './text.ts';

interface TrashProps {
  /** An endpoint whose input is `deletion`. */
  endpoint: Endpoint<typeof deletion>;
  id: string;
  /** "Delete" unless it is given. */
  label?: string;
  /** What deleting this will change. */
  consequence?: string;
  onTrashed?(): void;
}

export function TrashSheet({
  endpoint,
  id,
  label,
  consequence,
  onTrashed,
  onClose,
}: TrashProps & { onClose(): void }): ReactElement {
  const t = useText();
  const toast = useToast();

  const form = useWriteForm(endpoint, {
    defaults: { id, reason: '' },
    onSaved() {
      onClose();
      toast(t('moved'));
      onTrashed?.();
    },
  });

  return (
    <FormSheet title={label ?? t('delete')} form={form} submitLabel={t('moveToTrash')} onClose={onClose}>
      {consequence ? <Text color="muted">{consequence}</Text> : null}
      <TextField control={form.control} name="reason" kind="paragraph" label={t('reason')} />
    </FormSheet>
  );
}

/** Asks for the reason, then moves the record to the trash. Shows nothing to a role that may not. */
export function TrashButton({
  disabledBecause,
  ...props
}: TrashProps & { disabledBecause?: string }): ReactElement | null {
  const t = useText();
  const mayTrash = useMayCall(props.endpoint);
  if (!mayTrash) return null;

  return (
    <SheetButton
      look="danger"
      icon={Trash}
      disabledBecause={disabledBecause}
      label={props.label ?? t('delete')}
      renderSheet={(close) => <TrashSheet {...props} onClose={close} />}
    />
  );
}
