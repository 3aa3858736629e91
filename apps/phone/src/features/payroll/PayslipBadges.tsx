import { hasHeavyDeductions } from '@studio/domain/payroll/lines';
import { PAYSLIP_STATUS_NAMES, type Payslip, type PayslipStatus } from '@studio/domain/payroll/payslip';
import type { ReactElement } from 'react';
import { Badge, Inline, type Tone } from '../../ui/index.ts';
import { useText } from './text.ts';

export const STATUS_TONES: Record<PayslipStatus, Tone> = {
  estimate: 'muted',
  held: 'danger',
  issued: 'accent',
  paid: 'success',
};

export function PayslipBadges({ status, figures }: Payslip): ReactElement {
  const t = useText();

  return (
    <Inline wrap gap="xs">
      <Badge tone={STATUS_TONES[status]} label={t(PAYSLIP_STATUS_NAMES[status])} />
      {figures && hasHeavyDeductions(figures) && <Badge tone="warning" label={t('heavyDeductions')} />}
    </Inline>
  );
}
