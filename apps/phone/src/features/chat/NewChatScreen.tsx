import { listStaff } from '@studio/domain/people/endpoints';
import { ROLE_NAMES } from '@studio/domain/people/roles';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useAccount, useMayCall } from '../../accounts/hooks.ts';
import { useList } from '../../api/queries.ts';
import { LinkMenu } from '../../navigation/LinkMenu.tsx';
import { useStack } from '../../navigation/useStack.ts';
import { Avatar, Button, QueryList, Row, Screen, SearchBar } from '../../ui/index.ts';
import { clientChatLinks } from './links.ts';
import { useText } from './text.ts';

function Colleagues(): ReactElement {
  const t = useText();
  const stack = useStack();
  const { id: myId } = useAccount();
  const [search, setSearch] = useState<string>();
  const staff = useList(listStaff, { search });

  return (
    <QueryList
      query={staff}
      header={
        <>
          <SearchBar onSearch={setSearch} />
          <Button
            look="secondary"
            icon={Users}
            label={t('newGroup')}
            onPress={() => stack.replace('NewGroup')}
          />
        </>
      }
      isFiltered={Boolean(search)}

      renderRow={({ id, name, role }) => (
        <Row
          title={name}
          subtitle={t(ROLE_NAMES[role])}
          leading={<Avatar name={name} />}
          onPress={
            id === myId ? undefined : () => stack.replace('ChatWith', { kind: 'direct', subjectId: id })
          }
        />
      )}
    />
  );
}

export function NewChatScreen(): ReactElement {
  const t = useText();
  const isStaff = useMayCall(listStaff);

  return (
    <Screen title={t('newChat')} holdsList={isStaff}>
      {isStaff ? <Colleagues /> : <LinkMenu links={clientChatLinks} />}
    </Screen>
  );
}
