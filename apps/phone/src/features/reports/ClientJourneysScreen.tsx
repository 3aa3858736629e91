import { useNavigation } from '@react-navigation/native';
import { listSubscribers } from '@studio/domain/subscribers/endpoints';
import { useState, type ReactElement } from 'react';
import { useList } from '../../api/queries.ts';
import { Avatar, QueryList, Row, Screen, SearchBar } from '../../ui/index.ts';
import { StatusBadge } from '../subscribers/StatusBadge.tsx';
import { useText } from './text.ts';

export function ClientJourneysScreen(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const [search, setSearch] = useState<string>();

  return (
    <Screen holdsList title={t('chooseClient')}>
      <QueryList
        query={useList(listSubscribers, { search })}
        header={<SearchBar onSearch={setSearch} />}
        isFiltered={Boolean(search)}

        renderRow={(subscriber) => (
          <Row
            title={subscriber.name}
            leading={<Avatar name={subscriber.name} />}
            trailing={<StatusBadge status={subscriber.status} />}
            onPress={() => navigation.navigate('ClientJourney', { clientId: subscriber.id })}
          />
        )}
      />
    </Screen>
  );
}
