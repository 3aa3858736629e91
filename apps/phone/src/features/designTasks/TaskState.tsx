import {
  WITH_DESIGNER,
  type DesignStatus,
  type DesignTaskSummary,
} from '@studio/domain/designTasks/designTask';
import type { ReactElement } from 'react';
import { Badge, Inline, type Tone } from '../../ui/index.ts';
import { Deadline } from '../episodes/Deadline.tsx';
import { useText } from './text.ts';

const TONES: Record<DesignStatus, Tone> = {
  todo: 'muted',
  delivered: 'accent',
  returned: 'warning',
  accepted: 'success',
};

export function StatusBadge({ status }: { status: DesignStatus }): ReactElement {
  const t = useText();
  return <Badge tone={TONES[status]} label={t(status)} />;
}

export function TaskState({ task: { status, dueAt, designer } }: { task: DesignTaskSummary }): ReactElement {
  const t = useText();
  const isWithDesigner = WITH_DESIGNER.includes(status);

  return (
    <Inline wrap gap="xs">
      <StatusBadge status={status} />
      {isWithDesigner && !designer && <Badge tone="danger" label={t('noDesigner')} />}
      {isWithDesigner && <Deadline work={{ dueAt, completedAt: null }} />}
    </Inline>
  );
}
