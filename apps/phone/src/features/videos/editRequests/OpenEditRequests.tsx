import { useNavigation } from '@react-navigation/native';
import { listEditRequests } from '@studio/domain/videos/editRequests';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { useRead } from '../../../api/queries.ts';
import { EmptyRow, Section, ShortList } from '../../../ui/index.ts';
import { EditRequestRow } from './EditRequestRow.tsx';
import { useText } from './text.ts';

const ROWS_SHOWN = 4;

export function OpenEditRequests(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const query = useRead(listEditRequests, { open: true, limit: ROWS_SHOWN });
  const seeAll = (): void => navigation.navigate('OpenEditRequests');

  return (
    <Section title={t('openRequests')} onSeeAll={query.data?.nextCursor ? seeAll : undefined}>
      <ShortList
        query={query}
        skeletonRows={2}
        renderRow={(request) => <EditRequestRow request={request} />}
        empty={<EmptyRow icon={Scissors} title={t('noneOpen')} />}
      />
    </Section>
  );
}
