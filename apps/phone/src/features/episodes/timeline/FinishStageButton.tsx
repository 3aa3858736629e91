import type { finishPreparation } from '@studio/domain/episodes/steps';
import type { ReactElement } from 'react';
import { FormSheet, useWriteForm } from '../../../forms/index.ts';
import { SheetButton } from '../../../ui/index.ts';
import { NoteField } from './NoteField.tsx';
import { useText } from './text.ts';

interface FinishProps {
  /** Any step that takes only a note. */
  endpoint: typeof finishPreparation;
  episodeId: string;
  label: string;
  look?: 'primary' | 'secondary';
}

function FinishSheet({
  endpoint,
  episodeId,
  label,
  onClose,
}: FinishProps & { onClose(): void }): ReactElement {
  const t = useText();
  const form = useWriteForm(endpoint, { defaults: { episodeId, note: '' }, onSaved: onClose });

  return (
    <FormSheet title={label} form={form} submitLabel={t('confirm')} onClose={onClose}>
      <NoteField control={form.control} name="note" />
    </FormSheet>
  );
}

/** No stage can be reopened, so the sheet that takes the note is also the chance to back out. */
export function FinishStageButton(props: FinishProps): ReactElement {
  return (
    <SheetButton
      label={props.label}
      look={props.look}
      renderSheet={(close) => <FinishSheet {...props} onClose={close} />}
    />
  );
}
