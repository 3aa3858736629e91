import { listRequests } from '@studio/domain/requests/endpoints';
import { REQUEST_KINDS, REQUEST_NAMES, type RequestKind } from '@studio/domain/requests/request';
import { useState, type ReactElement } from 'react';
import { useList } from '../../api/queries.ts';
import { EmptyState, FilterChips, QueryList, Screen } from '../../ui/index.ts';
import { requestsLink } from './links.ts';
import { RequestRow } from './RequestRow.tsx';
import { useText } from './text.ts';

export function RequestsScreen(): ReactElement {
  const t = useText();
  const [kind, setKind] = useState<RequestKind>();

  return (
    <Screen holdsList title={t(requestsLink.label)}>
      <QueryList
        query={useList(listRequests, { kind })}
        header={
          <FilterChips
            choices={[undefined, ...REQUEST_KINDS]}
            labelOf={(choice) => t(choice ? REQUEST_NAMES[choice] : 'all')}
            value={kind}
            onChange={setKind}
          />
        }
        empty={<EmptyState icon={requestsLink.icon} hint={t('emptyHint')} />}
        renderRow={(request) => <RequestRow request={request} />}
      />
    </Screen>
  );
}
