import type { SubscriberStatus } from '@studio/domain/subscribers/status';
import type { ReactElement } from 'react';
import { Badge, type Tone } from '../../ui/index.ts';
import { useText } from './text.ts';

const TONES: Record<SubscriberStatus, Tone> = {
  active: 'success',
  expiring: 'warning',
  expired: 'danger',
  no_contract: 'muted',
};

export function StatusBadge({ status }: { status: SubscriberStatus }): ReactElement {
  const t = useText();

  return <Badge tone={TONES[status]} label={t(status)} />;
}
