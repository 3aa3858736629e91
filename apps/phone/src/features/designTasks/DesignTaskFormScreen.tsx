import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { listClientNames } from '@studio/domain/clients/names';
import type { DesignTask } from '@studio/domain/designTasks/designTask';
import { requestDesign, updateDesignTask } from '@studio/domain/designTasks/endpoints';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useCall } from '../../api/queries.ts';
import {
  DateTimeField,
  FormScreen,
  PickerField,
  TextField,
  useNewId,
  useSavingForm,
} from '../../forms/index.ts';
import { EpisodeField } from '../episodes/EpisodeField.tsx';
import { StaffField } from '../people/StaffField.tsx';
import { formImages, ImagesField, useSendImages } from './ImagesField.tsx';
import { useText } from './text.ts';

const draft = requestDesign.input.omit({ imageIds: true }).extend({ images: formImages });

type Subject = Pick<DesignTask, 'clientId' | 'clientName' | 'episodeId' | 'episodeTitle'>;

/** Edits `task`, or requests a new one, which starts out about `subject`. */
export function DesignTaskFormScreen({
  route,
}: StaticScreenProps<{ task?: DesignTask; subject?: Subject }>): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const { task, subject = task } = route.params;
  const newId = useNewId();
  const id = task?.id ?? newId;
  const sendImages = useSendImages(id);
  const send = useCall(task ? updateDesignTask : requestDesign);

  const form = useSavingForm({
    schema: draft,
    defaults: {
      id,
      clientId: subject?.clientId,
      episodeId: subject?.episodeId ?? null,
      title: task?.title ?? '',
      brief: task?.brief ?? '',
      designerId: task?.designer?.id,
      dueAt: task?.dueAt,
      images: task?.images ?? [],
    },
    save: async ({ images, ...values }) => send({ ...values, imageIds: await sendImages(images) }),
    onSaved: navigation.goBack,
  });
  const { control } = form;
  const clientId = useWatch({ control, name: 'clientId' });
  const client = subject && { id: subject.clientId, name: subject.clientName };
  const episode =
    subject?.episodeId && subject.episodeTitle
      ? { id: subject.episodeId, name: subject.episodeTitle }
      : undefined;

  return (
    <FormScreen title={t(task ? 'editTask' : 'request')} form={form} submitLabel={t('send')}>
      <PickerField
        control={control}
        name="clientId"
        label={t('client')}
        endpoint={listClientNames}
        filters={{}}
        initial={client}
      />
      {clientId ? (
        <EpisodeField control={control} name="episodeId" clientId={clientId} initial={episode} />
      ) : null}
      <TextField control={control} name="title" label={t('title')} />
      <TextField control={control} name="brief" kind="paragraph" label={t('brief')} />
      <StaffField
        control={control}
        name="designerId"
        role="designer"
        initial={task?.designer}
        label={t('designer')}
      />
      <DateTimeField control={control} name="dueAt" label={t('dueAt')} />
      <ImagesField control={control} name="images" optional label={t('references')} />
    </FormScreen>
  );
}
