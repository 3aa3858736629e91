import type { StaticScreenProps } from '@react-navigation/native';
import { createClient, updateClient, type Client } from '@studio/domain/clients/endpoints';
import type { ReactElement } from 'react';
import { useCall } from '../../api/queries.ts';
import { FormScreen, TextField, useNewId, useSavingForm } from '../../forms/index.ts';
import { useStack } from '../../navigation/useStack.ts';
import { StaffField } from '../people/StaffField.tsx';
import { newClientLink } from './links.ts';
import { useText } from './text.ts';

/** Edits the client that it is given, or else adds one. */
export function ClientFormScreen({ route }: StaticScreenProps<{ client?: Client }>): ReactElement {
  const t = useText();
  const stack = useStack();
  const create = useCall(createClient);
  const update = useCall(updateClient);
  const blank = { id: useNewId(), name: '', phone: '', email: null, salesperson: null };

  const isNew = !route.params.client;
  const { id, name, phone, email, salesperson } = route.params.client ?? blank;

  const form = useSavingForm({
    schema: createClient.input,
    defaults: { id, name, phone, email, salespersonId: salesperson?.id ?? null },
    save: (values): Promise<unknown> => (isNew ? create(values) : update({ ...values, clientId: id })),
    onSaved: () => (isNew ? stack.replace('Client', { clientId: id }) : stack.goBack()),
  });
  const { control } = form;

  return (
    <FormScreen title={t(isNew ? newClientLink.label : 'editClient')} form={form}>
      <TextField control={control} name="name" kind="name" label={t('name')} />
      <TextField control={control} name="phone" kind="phone" label={t('phone')} />
      <TextField control={control} name="email" kind="email" optional nullable label={t('email')} />
      <StaffField
        control={control}
        name="salespersonId"
        role="sales"
        optional
        initial={salesperson}
        label={t('salesperson')}
      />
    </FormScreen>
  );
}
