import { useNavigation } from '@react-navigation/native';
import { MAX_PAGE_SIZE } from '@studio/domain/api/paging';
import { listGuests, type Guest } from '@studio/domain/hospitality/endpoints';
import type { ReactElement } from 'react';
import { useToday } from '../../accounts/clock.ts';
import { useRead } from '../../api/queries.ts';
import { EmptyRow, Section, ShortList } from '../../ui/index.ts';
import { GuestRow } from './GuestRow.tsx';
import { hospitalityLink } from './links.ts';
import { useText } from './text.ts';

const ROWS_SHOWN = 3;

function expectedFirst(guests: Guest[]): Guest[] {
  return [...guests.filter((guest) => !guest.servedAt), ...guests.filter((guest) => guest.servedAt)];
}

export function TodaysGuestsCard(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const query = useRead(listGuests, { day: useToday(), limit: MAX_PAGE_SIZE });

  return (
    <Section title={t('todaysGuests')} onSeeAll={() => hospitalityLink.open(navigation)}>
      <ShortList
        query={query}
        skeletonRows={2}
        pick={(guests) => expectedFirst(guests).slice(0, ROWS_SHOWN)}
        renderRow={(guest) => <GuestRow guest={guest} />}
        empty={<EmptyRow title={t('noGuests')} icon={hospitalityLink.icon} />}
      />
    </Section>
  );
}
