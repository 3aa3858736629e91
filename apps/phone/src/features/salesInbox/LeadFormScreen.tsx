import type { StaticScreenProps } from '@react-navigation/native';
import { createLead, updateLead } from '@studio/domain/salesInbox/endpoints';
import type { Lead } from '@studio/domain/salesInbox/lead';
import type { ReactElement } from 'react';
import { useAccount } from '../../accounts/hooks.ts';
import { useCall } from '../../api/queries.ts';
import { FormScreen, TextField, useNewId, useSavingForm } from '../../forms/index.ts';
import { useStack } from '../../navigation/useStack.ts';
import { StaffField } from '../people/StaffField.tsx';
import { useText } from './text.ts';

/** Edits the lead that it is given, or else adds one. */
export function LeadFormScreen({ route }: StaticScreenProps<{ lead?: Lead }>): ReactElement {
  const t = useText();
  const stack = useStack();
  const me = useAccount();
  const create = useCall(createLead);
  const update = useCall(updateLead);
  const blank = {
    id: useNewId(),
    name: '',
    phone: null,
    email: null,
    owner: me.role === 'sales' ? me : null,
  };

  const isNew = !route.params.lead;
  const { id, name, phone, email, owner } = route.params.lead ?? blank;

  const form = useSavingForm({
    schema: createLead.input,
    defaults: { id, name, phone, email, ownerId: owner?.id ?? null, enquiry: '' },
    save: (values): Promise<unknown> => (isNew ? create(values) : update({ ...values, leadId: id })),
    onSaved: () => (isNew ? stack.replace('Chat', { conversationId: id }) : stack.goBack()),
  });
  const { control } = form;

  return (
    <FormScreen title={t(isNew ? 'newLead' : 'editLead')} form={form}>
      <TextField control={control} name="name" kind="name" label={t('name')} />
      <TextField
        control={control}
        name="phone"
        kind="phone"
        nullable
        label={t('phone')}
        hint={t('contactHint')}
      />
      <TextField control={control} name="email" kind="email" nullable label={t('email')} />
      <StaffField control={control} name="ownerId" role="sales" optional initial={owner} label={t('owner')} />
      {isNew && <TextField control={control} name="enquiry" kind="paragraph" optional label={t('enquiry')} />}
    </FormScreen>
  );
}
