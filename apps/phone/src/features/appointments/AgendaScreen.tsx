import { bookAppointment, listAgenda } from '@studio/domain/appointments/endpoints';
import { useState, type ReactElement } from 'react';
import { useToday } from '../../accounts/clock.ts';
import { useMayCall } from '../../accounts/hooks.ts';
import { useList } from '../../api/queries.ts';
import { LinkButton } from '../../navigation/LinkButton.tsx';
import { DayStepper, EmptyState, QueryList, Screen } from '../../ui/index.ts';
import { AppointmentRow } from './AppointmentRow.tsx';
import { agendaLink, bookLink } from './links.ts';
import { useText } from './text.ts';

export function AgendaScreen(): ReactElement {
  const t = useText();
  const mayBook = useMayCall(bookAppointment);
  const [day, setDay] = useState(useToday());

  return (
    <Screen holdsList title={t(agendaLink.label)} footer={mayBook && <LinkButton link={bookLink} />}>
      <QueryList
        query={useList(listAgenda, { day })}
        header={<DayStepper day={day} onChange={setDay} />}
        empty={<EmptyState icon={agendaLink.icon} title={t('noneBooked')} />}
        renderRow={(appointment) => <AppointmentRow appointment={appointment} />}
      />
    </Screen>
  );
}
