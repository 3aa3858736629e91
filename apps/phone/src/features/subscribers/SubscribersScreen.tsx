import type { StaticScreenProps } from '@react-navigation/native';
import {
  listSubscribers,
  SUBSCRIBER_FILTERS,
  type SubscriberFilter,
} from '@studio/domain/subscribers/endpoints';
import { useState, type ReactElement } from 'react';
import { useList } from '../../api/queries.ts';
import { EmptyState, FilterChips, QueryList, Screen, SearchBar } from '../../ui/index.ts';
import { subscribersLink } from './links.ts';
import { SubscriberRow } from './SubscriberRow.tsx';
import { useText } from './text.ts';

export function SubscribersScreen({ route }: StaticScreenProps<{ filter?: SubscriberFilter }>): ReactElement {
  const t = useText();
  const [filter, setFilter] = useState(route.params.filter);
  const [search, setSearch] = useState<string>();

  const header = (
    <>
      <SearchBar onSearch={setSearch} />
      <FilterChips
        choices={[undefined, ...SUBSCRIBER_FILTERS]}
        labelOf={(choice) => t(choice ?? 'all')}
        value={filter}
        onChange={setFilter}
      />
    </>
  );

  return (
    <Screen holdsList title={t(subscribersLink.label)}>
      <QueryList
        query={useList(listSubscribers, { filter, search })}
        header={header}
        empty={<EmptyState icon={subscribersLink.icon} hint={t('emptyHint')} />}
        isFiltered={Boolean(search || filter)}
        renderRow={(subscriber) => <SubscriberRow subscriber={subscriber} />}
      />
    </Screen>
  );
}
