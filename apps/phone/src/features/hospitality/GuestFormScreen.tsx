import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { addGuest, removeGuest, updateGuest, type Guest } from '@studio/domain/hospitality/endpoints';
import type { ReactElement } from 'react';
import { useCall } from '../../api/queries.ts';
import {
  DateTimeField,
  FormScreen,
  NumberField,
  TextField,
  useNewId,
  useSavingForm,
} from '../../forms/index.ts';
import { WriteButton } from '../../ui/index.ts';
import { StaffField } from '../people/StaffField.tsx';
import { useText } from './text.ts';

export function GuestFormScreen({ route }: StaticScreenProps<{ guest?: Guest }>): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const { guest } = route.params;
  const form = useSavingForm({
    schema: addGuest.input,
    defaults: {
      id: useNewId(),
      name: '',
      partySize: 1,
      refreshments: '',
      ...guest,
      hostId: guest?.host?.id ?? null,
    },
    save: useCall(guest ? updateGuest : addGuest),
    onSaved: navigation.goBack,
  });
  const { control } = form;

  return (
    <FormScreen title={t(guest ? 'editGuest' : 'addGuest')} form={form}>
      <TextField control={control} name="name" kind="name" label={t('name')} />
      <DateTimeField control={control} name="at" label={t('time')} />
      <NumberField control={control} name="partySize" label={t('partySize')} />
      <StaffField control={control} name="hostId" optional initial={guest?.host} label={t('host')} />
      <TextField control={control} name="refreshments" optional label={t('refreshments')} />
      {guest && (
        <WriteButton
          look="danger"
          endpoint={removeGuest}
          input={{ id: guest.id }}
          label={t('remove')}
          question={{ title: t('removeTitle') }}
          onDone={navigation.goBack}
        />
      )}
    </FormScreen>
  );
}
