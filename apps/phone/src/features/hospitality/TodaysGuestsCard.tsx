import { useNavigation } from '@react-navigation/native';
import { MAX_PAGE_SIZE } from '@studio/domain/api/paging';
import { listGuests, type Guest } from '@studio/domain/hospitality/endpoints';
import type { ReactElement } from 'react';
import { useToday } from '../../accounts/clock.ts';
import { useRead } from '../../api/queries.ts';
import { IconTile, QueryView, Row, RowGroup, Section, useCommonText } from '../../ui/index.ts';
import { GuestRow } from './GuestRow.tsx';
import { hospitalityLink } from './links.ts';
import { useText } from './text.ts';

const ROWS_SHOWN = 3;

function expectedFirst(guests: Guest[]): Guest[] {
  return [...guests.filter((guest) => !guest.servedAt), ...guests.filter((guest) => guest.servedAt)];
}

export function TodaysGuestsCard(): ReactElement {
  const t = useText();
  const common = useCommonText();
  const navigation = useNavigation();
  const query = useRead(listGuests, { day: useToday(), limit: MAX_PAGE_SIZE });

  return (
    <Section
      title={t('todaysGuests')}
      action={{ label: common('seeAll'), onPress: () => hospitalityLink.open(navigation) }}
    >
      <QueryView query={query} skeletonRows={2}>
        {({ items }) => (
          <RowGroup>
            {expectedFirst(items)
              .slice(0, ROWS_SHOWN)
              .map((guest) => (
                <GuestRow key={guest.id} guest={guest} />
              ))}
            {items.length === 0 && (
              <Row title={t('noGuests')} leading={<IconTile icon={hospitalityLink.icon} tone="muted" />} />
            )}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
