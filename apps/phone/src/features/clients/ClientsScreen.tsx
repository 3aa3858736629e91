import { useNavigation } from '@react-navigation/native';
import { createClient, listClients } from '@studio/domain/clients/endpoints';
import { formatPhoneNumber } from '@studio/domain/clients/phoneNumber';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useMayCall } from '../../accounts/hooks.ts';
import { useList } from '../../api/queries.ts';
import {
  Avatar,
  Button,
  EmptyState,
  QueryList,
  Row,
  Screen,
  SearchBar,
  useCommonText,
} from '../../ui/index.ts';
import { clientsLink, newClientLink } from './links.ts';
import { useText } from './text.ts';

export function ClientsScreen(): ReactElement {
  const t = useText();
  const common = useCommonText();
  const navigation = useNavigation();
  const mayCreate = useMayCall(createClient);
  const [search, setSearch] = useState<string>();
  const clients = useList(listClients, { search });

  return (
    <Screen
      holdsList
      title={t(clientsLink.label)}
      footer={
        mayCreate && (
          <Button icon={Plus} label={t(newClientLink.label)} onPress={() => newClientLink.open(navigation)} />
        )
      }
    >
      <QueryList
        query={clients}
        header={<SearchBar placeholder={t('searchHint')} onSearch={setSearch} />}
        empty={
          <EmptyState
            icon={clientsLink.icon}
            hint={t('emptyHint')}
            title={search && common('nothingFound')}
          />
        }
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
