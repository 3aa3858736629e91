import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { RequestOf } from '@studio/domain/api/endpoint';
import { MAX_PAGE_SIZE } from '@studio/domain/api/paging';
import { NOT_YET_FILMED, THE_STUDIO, type Appointment } from '@studio/domain/appointments/appointment';
import { confirmAppointment, getAppointment } from '@studio/domain/appointments/endpoints';
import { listEpisodes } from '@studio/domain/episodes/endpoints';
import type { Stage } from '@studio/domain/episodes/stages';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useRead } from '../../api/queries.ts';
import {
  DateTimeField,
  Field,
  FormScreen,
  LoadedForm,
  MultipleChoiceField,
  PlaceField,
  TextField,
  useWriteForm,
} from '../../forms/index.ts';
import { QueryView, Segmented, Text } from '../../ui/index.ts';
import { StaffField } from '../people/StaffField.tsx';
import { useText } from './text.ts';

type PlanControl = Control<RequestOf<typeof confirmAppointment>>;

function isUnfilmed({ stage }: { stage: Stage }): boolean {
  return NOT_YET_FILMED.includes(stage);
}

function LocationFields({ control }: { control: PlanControl }): ReactElement {
  const t = useText();
  const { value: location, onChange } = useController({ control, name: 'location' }).field;

  return (
    <>
      <Field label={t('place')}>
        <Segmented<boolean>
          value={!location}
          onChange={(isStudio) => onChange(isStudio ? null : { name: '', place: null, ...location })}
          choices={[
            { value: true, label: t(THE_STUDIO) },
            { value: false, label: t('elsewhere') },
          ]}
        />
      </Field>
      {location && (
        <>
          <TextField control={control} name="location.name" label={t('placeName')} />
          <PlaceField control={control} name="location.place" label={t('location')} />
        </>
      )}
    </>
  );
}

function EpisodesField({ control, clientId }: { control: PlanControl; clientId: string }): ReactElement {
  const t = useText();

  return (
    <QueryView query={useRead(listEpisodes, { clientId, limit: MAX_PAGE_SIZE })} skeletonRows={1}>
      {({ items }) => (
        <MultipleChoiceField
          control={control}
          name="episodeIds"
          optional
          label={t('episodes')}
          hint={t(items.some(isUnfilmed) ? 'episodesHint' : 'noEpisodes')}
          choices={items.filter(isUnfilmed).map(({ id, title }) => ({ value: id, label: title }))}
        />
      )}
    </QueryView>
  );
}

function ConfirmForm({ appointment }: { appointment: Appointment }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const { id, status, startsAt, photographer, placeName, place, episodes } = appointment;
  const form = useWriteForm(confirmAppointment, {
    defaults: {
      appointmentId: id,
      startsAt,
      photographerId: photographer?.id,
      location: placeName && place ? { name: placeName, place } : null,
      episodeIds: episodes.filter(isUnfilmed).map((episode) => episode.id),
    },
    onSaved: navigation.goBack,
  });
  const { control } = form;
  const title = t(status === 'confirmed' ? 'change' : 'confirm');

  return (
    <FormScreen title={title} form={form} submitLabel={title}>
      <Text variant="title">{appointment.clientName}</Text>
      <DateTimeField control={control} name="startsAt" label={t('time')} />
      <StaffField
        control={control}
        name="photographerId"
        role="photographer"
        initial={photographer}
        label={t('photographer')}
      />
      <LocationFields control={control} />
      <EpisodesField control={control} clientId={appointment.clientId} />
    </FormScreen>
  );
}

export function ConfirmAppointmentScreen({
  route,
}: StaticScreenProps<{ appointmentId: string }>): ReactElement {
  const t = useText();

  return (
    <LoadedForm title={t('appointment')} query={useRead(getAppointment, route.params)}>
      {(appointment) => <ConfirmForm appointment={appointment} />}
    </LoadedForm>
  );
}
