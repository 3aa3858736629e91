import { listPayments, type Payment } from '@studio/domain/payments/endpoints';
import type { ReactElement } from 'react';
import { useRead } from '../../api/queries.ts';
import { RowGroup, Section } from '../../ui/index.ts';
import { PaymentRow } from './PaymentRow.tsx';
import { useText } from './text.ts';
import { useRecheck } from './useRecheck.ts';

function RecheckedRow({ payment }: { payment: Payment }): ReactElement {
  useRecheck(payment);
  return <PaymentRow payment={payment} />;
}

/** On the client's Home, so that opening the app is enough to settle a payment whose result was missed. */
export function PendingPayments(): ReactElement | null {
  const t = useText();
  const pending = useRead(listPayments, { status: 'pending' }).data?.items ?? [];
  if (pending.length === 0) return null;

  return (
    <Section title={t('waiting')}>
      <RowGroup>
        {pending.map((payment) => (
          <RecheckedRow key={payment.id} payment={payment} />
        ))}
      </RowGroup>
    </Section>
  );
}
