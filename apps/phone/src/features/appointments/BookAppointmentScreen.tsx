import { useNavigation } from '@react-navigation/native';
import { bookAppointment } from '@studio/domain/appointments/endpoints';
import { getSubscription } from '@studio/domain/subscribers/endpoints';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useAccount } from '../../accounts/hooks.ts';
import { useRead } from '../../api/queries.ts';
import { FormScreen, TextField, useNewId, useWriteForm } from '../../forms/index.ts';
import { useStack } from '../../navigation/useStack.ts';
import { Button, EmptyState, Screen } from '../../ui/index.ts';
import { ClientField } from '../clients/ClientField.tsx';
import { payLink } from '../payments/links.ts';
import { bookLink } from './links.ts';
import { StartField } from './StartField.tsx';
import { useText } from './text.ts';

function BookingForm(): ReactElement {
  const t = useText();
  const stack = useStack();
  const { clientId } = useAccount();
  const isSelfBooking = clientId !== null;
  const form = useWriteForm(bookAppointment, {
    defaults: { id: useNewId(), clientId: clientId ?? undefined, isCustom: false, note: '' },
    onSaved: ({ id }) =>
      stack.replace(isSelfBooking ? 'Appointment' : 'ConfirmAppointment', { appointmentId: id }),
  });
  const { control } = form;
  const isCustom = useWatch({ control, name: 'isCustom' }) === true;

  return (
    <FormScreen
      title={t(bookLink.label)}
      form={form}
      submitLabel={t(isSelfBooking && isCustom ? 'sendRequest' : 'book')}
    >
      {!isSelfBooking && <ClientField control={control} name="clientId" />}
      <StartField
        control={control}
        name="startsAt"
        label={t('time')}
        hint={isSelfBooking ? t('customHint') : undefined}
        isCustom={isCustom}
        onCustomChange={(custom) => form.setValue('isCustom', custom)}
      />
      <TextField control={control} name="note" kind="paragraph" optional label={t('note')} />
    </FormScreen>
  );
}

/** The studio can book for a client whose subscription has ended, but the client cannot. */
export function BookAppointmentScreen(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const { clientId } = useAccount();
  const subscription = useRead(getSubscription, clientId ? { clientId } : null).data;
  if (subscription?.status !== 'expired') return <BookingForm />;

  return (
    <Screen title={t(bookLink.label)}>
      <EmptyState
        icon={bookLink.icon}
        title={t('subscriptionEnded')}
        hint={t('renewToBook')}
        action={<Button label={t('renew')} onPress={() => payLink.open(navigation)} />}
      />
    </Screen>
  );
}
