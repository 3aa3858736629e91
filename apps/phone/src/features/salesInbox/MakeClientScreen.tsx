import type { StaticScreenProps } from '@react-navigation/native';
import { makeClient } from '@studio/domain/salesInbox/endpoints';
import type { Lead } from '@studio/domain/salesInbox/lead';
import type { ReactElement } from 'react';
import { FormScreen, TextField, useNewId, useWriteForm } from '../../forms/index.ts';
import { useStack } from '../../navigation/useStack.ts';
import { useText } from './text.ts';

export function MakeClientScreen({ route }: StaticScreenProps<{ lead: Lead }>): ReactElement {
  const t = useText();
  const stack = useStack();
  const { id: leadId, name, phone, email } = route.params.lead;

  const form = useWriteForm(makeClient, {
    defaults: { id: useNewId(), leadId, name, phone: phone ?? '', email },
    onSaved: ({ id }) => stack.replace('Client', { clientId: id }),
  });

  return (
    <FormScreen title={t('makeClient')} form={form}>
      <TextField control={form.control} name="name" kind="name" label={t('name')} />
      <TextField control={form.control} name="phone" kind="phone" label={t('phone')} />
      <TextField control={form.control} name="email" kind="email" optional nullable label={t('email')} />
    </FormScreen>
  );
}
