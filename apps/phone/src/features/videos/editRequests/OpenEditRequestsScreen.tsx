import { listEditRequests } from '@studio/domain/videos/editRequests';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { useList } from '../../../api/queries.ts';
import { EmptyState, QueryList, Screen } from '../../../ui/index.ts';
import { EditRequestRow } from './EditRequestRow.tsx';
import { useText } from './text.ts';

export function OpenEditRequestsScreen(): ReactElement {
  const t = useText();
  const requests = useList(listEditRequests, { open: true });

  return (
    <Screen holdsList title={t('openRequests')}>
      <QueryList
        query={requests}
        empty={<EmptyState icon={Scissors} title={t('noneOpen')} />}
        renderRow={(request) => <EditRequestRow request={request} />}
      />
    </Screen>
  );
}
