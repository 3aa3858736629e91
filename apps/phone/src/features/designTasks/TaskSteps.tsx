import type { DesignTask } from '@studio/domain/designTasks/designTask';
import { acceptDesign, deliverDesign, returnDesign } from '@studio/domain/designTasks/endpoints';
import type { ReactElement } from 'react';
import { useMayCall } from '../../accounts/hooks.ts';
import { useCall } from '../../api/queries.ts';
import { FormSheet, TextField, useSavingForm, useWriteForm } from '../../forms/index.ts';
import { SheetButton, Stack, WriteButton } from '../../ui/index.ts';
import { formImages, ImagesField, useSendImages } from './ImagesField.tsx';
import { useText } from './text.ts';

const delivery = deliverDesign.input.omit({ imageIds: true }).extend({ images: formImages.min(1) });

interface StepSheetProps {
  id: string;
  onClose(): void;
}

function DeliverSheet({ id, onClose }: StepSheetProps): ReactElement {
  const t = useText();
  const sendImages = useSendImages(id);
  const deliver = useCall(deliverDesign);
  const form = useSavingForm({
    schema: delivery,
    defaults: { id, note: '', images: [] },
    save: async ({ images, ...values }) => deliver({ ...values, imageIds: await sendImages(images) }),
    onSaved: onClose,
  });

  return (
    <FormSheet title={t('deliver')} form={form} submitLabel={t('deliver')} onClose={onClose}>
      <ImagesField control={form.control} name="images" label={t('images')} />
      <TextField control={form.control} name="note" kind="paragraph" optional label={t('note')} />
    </FormSheet>
  );
}

function ReturnSheet({ id, onClose }: StepSheetProps): ReactElement {
  const t = useText();
  const form = useWriteForm(returnDesign, { defaults: { id, note: '' }, onSaved: onClose });

  return (
    <FormSheet title={t('return')} form={form} submitLabel={t('send')} onClose={onClose}>
      <TextField control={form.control} name="note" kind="paragraph" label={t('whatToChange')} />
    </FormSheet>
  );
}

/** The steps that this person can take on the task as it stands. */
export function TaskSteps({ task: { id, status } }: { task: DesignTask }): ReactElement {
  const t = useText();
  const mayDeliver = useMayCall(deliverDesign);
  const mayAnswer = useMayCall(acceptDesign);
  const isDelivered = status === 'delivered';
  const isAccepted = status === 'accepted';

  return (
    <Stack gap="sm">
      {mayAnswer && isDelivered && <WriteButton endpoint={acceptDesign} input={{ id }} label={t('accept')} />}
      {mayAnswer && (isDelivered || isAccepted) && (
        <SheetButton
          look="secondary"
          label={t('return')}
          renderSheet={(close) => <ReturnSheet id={id} onClose={close} />}
        />
      )}
      {mayDeliver && !isAccepted && (
        <SheetButton
          look={isDelivered ? 'secondary' : 'primary'}
          label={t(isDelivered ? 'deliverAgain' : 'deliver')}
          renderSheet={(close) => <DeliverSheet id={id} onClose={close} />}
        />
      )}
    </Stack>
  );
}
