import {
  bookAppointment,
  listAppointments,
  type AppointmentView,
} from '@studio/domain/appointments/endpoints';
import { useState, type ReactElement } from 'react';
import { useMayCall } from '../../accounts/hooks.ts';
import { useList } from '../../api/queries.ts';
import { LinkButton } from '../../navigation/LinkButton.tsx';
import { EmptyState, QueryList, Screen, Segmented } from '../../ui/index.ts';
import { AppointmentRow } from './AppointmentRow.tsx';
import { appointmentsLink, bookLink } from './links.ts';
import { useText } from './text.ts';

const VIEWS: AppointmentView[] = ['upcoming', 'past'];

export function AppointmentsScreen(): ReactElement {
  const t = useText();
  const mayBook = useMayCall(bookAppointment);
  const [view, setView] = useState<AppointmentView>('upcoming');

  return (
    <Screen holdsList title={t(appointmentsLink.label)} footer={mayBook && <LinkButton link={bookLink} />}>
      <QueryList
        query={useList(listAppointments, { view })}
        header={
          <Segmented
            choices={VIEWS.map((value) => ({ value, label: t(value) }))}
            value={view}
            onChange={setView}
          />
        }
        empty={<EmptyState icon={appointmentsLink.icon} hint={t('emptyHint')} />}
        renderRow={(appointment) => <AppointmentRow appointment={appointment} />}
      />
    </Screen>
  );
}
