import type { StaticScreenProps } from '@react-navigation/native';
import type { Conversation } from '@studio/domain/chat/conversation';
import { getConversation, leaveGroup, updateGroup } from '@studio/domain/chat/endpoints';
import type { ReactElement } from 'react';
import { useAccount } from '../../accounts/hooks.ts';
import { useRead } from '../../api/queries.ts';
import { FormScreen, LoadedForm, TextField, useWriteForm } from '../../forms/index.ts';
import { useStack } from '../../navigation/useStack.ts';
import { WriteButton } from '../../ui/index.ts';
import { MembersField } from './MembersField.tsx';
import { useText } from './text.ts';

function GroupForm({ group }: { group: Conversation }): ReactElement {
  const t = useText();
  const stack = useStack();
  const { id: myId } = useAccount();
  const others = group.members.filter((member) => member.id !== myId);
  const form = useWriteForm(updateGroup, {
    defaults: { conversationId: group.id, title: group.name, memberIds: others.map((member) => member.id) },
    onSaved: stack.goBack,
  });

  return (
    <FormScreen title={t('group')} form={form}>
      <TextField control={form.control} name="title" label={t('groupName')} />
      <MembersField control={form.control} name="memberIds" label={t('members')} initial={others} />
      <WriteButton
        look="danger"
        label={t('leaveGroup')}
        endpoint={leaveGroup}
        input={{ conversationId: group.id }}
        question={{ title: t('leaveQuestion'), message: t('leaveHint') }}
        onDone={() => stack.popToTop()}
      />
    </FormScreen>
  );
}

export function GroupScreen({ route }: StaticScreenProps<{ conversationId: string }>): ReactElement {
  const t = useText();

  return (
    <LoadedForm title={t('group')} query={useRead(getConversation, route.params)}>
      {(group) => <GroupForm group={group} />}
    </LoadedForm>
  );
}
