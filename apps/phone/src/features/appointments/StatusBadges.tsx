import type { Appointment, AppointmentStatus } from '@studio/domain/appointments/appointment';
import { confirmAppointment } from '@studio/domain/appointments/endpoints';
import type { ReactElement } from 'react';
import { useMayCall } from '../../accounts/hooks.ts';
import { Badge, Inline, type Tone } from '../../ui/index.ts';
import { useText } from './text.ts';

const TONES: Record<AppointmentStatus, Tone> = {
  booked: 'accent',
  custom_requested: 'warning',
  confirmed: 'success',
  postpone_requested: 'warning',
  cancelled: 'muted',
};

export function StatusBadges({
  appointment: { status, photographer },
}: {
  appointment: Appointment;
}): ReactElement {
  const t = useText();
  const mayAssign = useMayCall(confirmAppointment);

  return (
    <Inline wrap gap="xs">
      <Badge tone={TONES[status]} label={t(status)} />
      {mayAssign && status === 'confirmed' && !photographer && (
        <Badge tone="danger" label={t('noPhotographer')} />
      )}
    </Inline>
  );
}
