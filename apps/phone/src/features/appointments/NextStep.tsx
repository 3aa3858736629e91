import { useNavigation } from '@react-navigation/native';
import { MAY_BE_POSTPONED, type Appointment } from '@studio/domain/appointments/appointment';
import { confirmAppointment } from '@studio/domain/appointments/endpoints';
import {
  approvePostponement,
  rejectPostponement,
  requestPostponement,
  withdrawPostponement,
} from '@studio/domain/appointments/postponement';
import type { ReactElement } from 'react';
import { useNow } from '../../accounts/clock.ts';
import { useMayCall } from '../../accounts/hooks.ts';
import { Button, ButtonRow, WriteButton } from '../../ui/index.ts';
import { ReasonButton } from './ReasonButton.tsx';
import { useText } from './text.ts';

function OperationsStep({ appointment }: { appointment: Appointment }): ReactElement | null {
  const t = useText();
  const now = useNow();
  const navigation = useNavigation();
  const { id: appointmentId, status, requestedStart, endsAt } = appointment;
  const openForm = (): void => navigation.navigate('ConfirmAppointment', { appointmentId });

  if (requestedStart) {
    return (
      <ButtonRow>
        <WriteButton
          endpoint={approvePostponement}
          input={{ appointmentId, requestedStart }}
          label={t('approve')}
          disabledBecause={requestedStart <= now ? t('newTimePassed') : undefined}
        />
        <ReasonButton
          endpoint={rejectPostponement}
          appointmentId={appointmentId}
          label={t('reject')}
          consequence={t('rejectHint')}
        />
      </ButtonRow>
    );
  }

  if (status !== 'confirmed') return <Button label={t('confirm')} onPress={openForm} />;
  return endsAt > now ? <Button look="secondary" label={t('change')} onPress={openForm} /> : null;
}

function ClientStep({
  appointment: { id: appointmentId, status, startsAt },
}: {
  appointment: Appointment;
}): ReactElement | null {
  const t = useText();
  const now = useNow();
  const navigation = useNavigation();

  if (status === 'postpone_requested')
    return (
      <WriteButton
        look="secondary"
        endpoint={withdrawPostponement}
        input={{ appointmentId }}
        label={t('withdraw')}
      />
    );
  if (!MAY_BE_POSTPONED.includes(status) || startsAt <= now) return null;

  return (
    <Button
      label={t('postpone')}
      onPress={() => navigation.navigate('PostponeAppointment', { appointmentId, startsAt })}
    />
  );
}

/** What this person can do next with the appointment, cancelling aside. */
export function NextStep({ appointment }: { appointment: Appointment }): ReactElement | null {
  const mayDecide = useMayCall(confirmAppointment);
  const mayAsk = useMayCall(requestPostponement);

  if (appointment.status === 'cancelled') return null;
  if (mayDecide) return <OperationsStep appointment={appointment} />;
  return mayAsk ? <ClientStep appointment={appointment} /> : null;
}
