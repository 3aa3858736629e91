import { createGroup } from '@studio/domain/chat/endpoints';
import type { ReactElement } from 'react';
import { FormScreen, TextField, useNewId, useWriteForm } from '../../forms/index.ts';
import { useStack } from '../../navigation/useStack.ts';
import { MembersField } from './MembersField.tsx';
import { useText } from './text.ts';

export function NewGroupScreen(): ReactElement {
  const t = useText();
  const stack = useStack();
  const form = useWriteForm(createGroup, {
    defaults: { id: useNewId(), title: '', memberIds: [] },
    onSaved: ({ id }) => stack.replace('Chat', { conversationId: id }),
  });

  return (
    <FormScreen title={t('newGroup')} form={form}>
      <TextField control={form.control} name="title" label={t('groupName')} />
      <MembersField control={form.control} name="memberIds" label={t('members')} initial={[]} />
    </FormScreen>
  );
}
