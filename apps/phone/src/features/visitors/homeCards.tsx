import { useNavigation } from '@react-navigation/native';
import { MAX_PAGE_SIZE } from '@studio/domain/api/paging';
import { formatNumber } from '@studio/domain/language/typing';
import { countVisitors, listVisitors } from '@studio/domain/visitors/endpoints';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRead } from '../../api/queries.ts';
import {
  EmptyRow,
  LeadFigure,
  QueryView,
  RowGroup,
  Section,
  ShortList,
  space,
  Stack,
} from '../../ui/index.ts';
import { visitorsLink } from './links.ts';
import { useText } from './text.ts';
import { VisitorRow } from './VisitorRow.tsx';

const ROWS_SHOWN = 3;

export function VisitorsInside(): ReactElement {
  const t = useText();

  return (
    <Section title={t('insideNow')}>
      <ShortList
        query={useRead(listVisitors, { inside: true, limit: MAX_PAGE_SIZE })}
        skeletonRows={2}
        renderRow={(visitor) => <VisitorRow visitor={visitor} />}
        empty={<EmptyRow title={t('nobodyInside')} icon={visitorsLink.icon} />}
      />
    </Section>
  );
}

export function TodaysVisitorsCard(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const latest = useRead(listVisitors, { inside: true, limit: ROWS_SHOWN }).data?.items;

  return (
    <Section title={t(visitorsLink.label)} onSeeAll={() => visitorsLink.open(navigation)}>
      <QueryView query={useRead(countVisitors, {})} skeletonRows={1}>
        {({ inside, today }) => (
          <RowGroup>
            <View style={{ flexDirection: 'row', paddingHorizontal: space.lg, paddingVertical: space.md }}>
              <Stack grow>
                <LeadFigure label={t('insideNow')} value={formatNumber(inside)} />
              </Stack>
              <Stack grow>
                <LeadFigure label={t('cameToday')} value={formatNumber(today)} />
              </Stack>
            </View>
            {latest?.map((visitor) => (
              <VisitorRow key={visitor.id} visitor={visitor} />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
