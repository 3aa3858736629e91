import { useNavigation } from '@react-navigation/native';
import { countBookingRequests, listAgenda, listAppointments } from '@studio/domain/appointments/endpoints';
import type { ReactElement } from 'react';
import { useToday } from '../../accounts/clock.ts';
import { useRead } from '../../api/queries.ts';
import type { Link } from '../../navigation/links.ts';
import { CountBadge, EmptyRow, IconTile, Row, RowGroup, Section, ShortList } from '../../ui/index.ts';
import { AppointmentRow } from './AppointmentRow.tsx';
import {
  agendaLink,
  appointmentsLink,
  bookingRequestsLink,
  bookLink,
  postponementBoardLink,
} from './links.ts';
import { useText } from './text.ts';

export function NextAppointment(): ReactElement {
  const t = useText();
  const navigation = useNavigation();

  return (
    <Section title={t('nextAppointment')} onSeeAll={() => appointmentsLink.open(navigation)}>
      <ShortList
        query={useRead(listAppointments, { limit: 1 })}
        skeletonRows={1}
        renderRow={(appointment) => <AppointmentRow appointment={appointment} />}
        empty={
          <Row
            title={t('noneBooked')}
            subtitle={t('pickTime')}
            leading={<IconTile icon={bookLink.icon} />}
            onPress={() => bookLink.open(navigation)}
          />
        }
      />
    </Section>
  );
}

export function TodaysShoots(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const query = useRead(listAgenda, { day: useToday() });

  return (
    <Section
      title={t('todaysShoots')}
      seeAllLabel={t(agendaLink.label)}
      onSeeAll={() => agendaLink.open(navigation)}
    >
      <ShortList
        query={query}
        skeletonRows={1}
        renderRow={(appointment) => <AppointmentRow appointment={appointment} />}
        empty={<EmptyRow title={t('noneBooked')} icon={agendaLink.icon} />}
      />
    </Section>
  );
}

function WaitingRow({
  title,
  count,
  link,
}: {
  title: string;
  count: number;
  link: Link;
}): ReactElement | null {
  const navigation = useNavigation();
  if (count === 0) return null;

  return (
    <Row
      title={title}
      leading={<IconTile icon={link.icon} tone="warning" />}
      trailing={<CountBadge count={count} />}
      onPress={() => link.open(navigation)}
    />
  );
}

/** Shows nothing while there is nothing to decide. */
export function WaitingBookings(): ReactElement | null {
  const t = useText();
  const { toConfirm = 0, postponements = 0 } = useRead(countBookingRequests, {}).data ?? {};
  if (toConfirm + postponements === 0) return null;

  return (
    <RowGroup>
      <WaitingRow title={t('bookingsToConfirm')} count={toConfirm} link={bookingRequestsLink} />
      <WaitingRow title={t('postponementsToDecide')} count={postponements} link={postponementBoardLink} />
    </RowGroup>
  );
}
