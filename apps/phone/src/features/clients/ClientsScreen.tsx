import { useNavigation } from '@react-navigation/native';
import { createClient, listClients } from '@studio/domain/clients/endpoints';
import { formatPhoneNumber } from '@studio/domain/clients/phoneNumber';
import { useState, type ReactElement } from 'react';
import { useMayCall } from '../../accounts/hooks.ts';
import { useList } from '../../api/queries.ts';
import { LinkButton } from '../../navigation/LinkButton.tsx';
import { Avatar, EmptyState, QueryList, Row, Screen, SearchBar } from '../../ui/index.ts';
import { clientsLink, newClientLink } from './links.ts';
import { useText } from './text.ts';

export function ClientsScreen(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const mayCreate = useMayCall(createClient);
  const [search, setSearch] = useState<string>();
  const clients = useList(listClients, { search });

  return (
    <Screen holdsList title={t(clientsLink.label)} footer={mayCreate && <LinkButton link={newClientLink} />}>
      <QueryList
        query={clients}
        header={<SearchBar placeholder={t('searchHint')} onSearch={setSearch} />}
        empty={<EmptyState icon={clientsLink.icon} hint={t('emptyHint')} />}
        isFiltered={Boolean(search)}
        renderRow={({ id, name, phone }) => (
          <Row
            title={name}
            subtitle={formatPhoneNumber(phone)}
            leading={<Avatar name={name} />}
            onPress={() => navigation.navigate('Client', { clientId: id })}
          />
        )}
      />
    </Screen>
  );
}
