import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { LEAD_FILTERS, listLeads, type LeadFilter } from '@studio/domain/salesInbox/endpoints';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useList } from '../../api/queries.ts';
import { Button, EmptyState, FilterChips, QueryList, Screen, SearchBar } from '../../ui/index.ts';
import { LeadRow } from './LeadRow.tsx';
import { newLeadLink, salesInboxLink } from './links.ts';
import { useText } from './text.ts';

export function SalesInboxScreen({ route }: StaticScreenProps<{ filter: LeadFilter }>): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const [search, setSearch] = useState<string>();
  const [filter, setFilter] = useState(route.params.filter);
  const leads = useList(listLeads, { filter, search });

  function whenEmpty(): ReactElement {
    if (filter === 'unanswered') return <EmptyState title={t('nobodyWaiting')} />;
    return <EmptyState hint={filter === 'all' ? t('inboxHint') : undefined} />;
  }

  return (
    <Screen
      holdsList
      title={t(salesInboxLink.label)}
      footer={<Button icon={Plus} label={t('newLead')} onPress={() => newLeadLink.open(navigation)} />}
    >
      <QueryList
        query={leads}
        header={
          <>
            <SearchBar placeholder={t('searchHint')} onSearch={setSearch} />
            <FilterChips choices={LEAD_FILTERS} labelOf={t} value={filter} onChange={setFilter} />
          </>
        }
        empty={whenEmpty()}
        isFiltered={Boolean(search)}
        renderRow={(lead) => <LeadRow lead={lead} />}
      />
    </Screen>
  );
}
