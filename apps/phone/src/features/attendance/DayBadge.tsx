import type { AttendanceDay, DayStatus } from '@studio/domain/attendance/endpoints';
import type { ReactElement } from 'react';
import { Badge, type Tone } from '../../ui/index.ts';
import { useText } from './text.ts';

export const STATUS_TONES: Record<DayStatus, Tone> = {
  present: 'success',
  late: 'danger',
  missing: 'warning',
  leave: 'accent',
  excused: 'muted',
  absent: 'danger',
  off: 'muted',
};

export function DayBadge({ entry: { status, lateMinutes } }: { entry: AttendanceDay }): ReactElement {
  const t = useText();

  return (
    <Badge
      tone={STATUS_TONES[status]}
      label={status === 'late' ? t('minutesLate', { minutes: lateMinutes }) : t(status)}
    />
  );
}
