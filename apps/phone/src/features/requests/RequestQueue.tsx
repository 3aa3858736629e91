import type { RequestOf } from '@studio/domain/api/endpoint';
import { listRequests } from '@studio/domain/requests/endpoints';
import { useState, type ReactElement } from 'react';
import { useList } from '../../api/queries.ts';
import type { Link } from '../../navigation/links.ts';
import { EmptyState, QueryList, Screen, Segmented } from '../../ui/index.ts';
import { RequestRow } from './RequestRow.tsx';
import { useText } from './text.ts';

type Filter = RequestOf<typeof listRequests>;

interface RequestQueueProps {
  link: Link;
  waitingLabel: string;
  waiting: Filter;
  all: Filter;
}

/** A screen that opens on the requests that are waiting, and can show them all. */
export function RequestQueue({ link, waitingLabel, waiting, all }: RequestQueueProps): ReactElement {
  const t = useText();
  const [showsAll, setShowsAll] = useState(false);
  const choices = [
    { value: false, label: waitingLabel },
    { value: true, label: t('all') },
  ];

  return (
    <Screen holdsList title={t(link.label)}>
      <QueryList
        query={useList(listRequests, showsAll ? all : waiting)}
        header={<Segmented choices={choices} value={showsAll} onChange={setShowsAll} />}
        empty={<EmptyState icon={link.icon} title={showsAll ? undefined : t('nothingWaiting')} />}
        renderRow={(request) => <RequestRow request={request} />}
      />
    </Screen>
  );
}
