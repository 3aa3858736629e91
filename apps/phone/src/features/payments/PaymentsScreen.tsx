import { listPayments, PAYMENT_STATUSES, type PaymentStatus } from '@studio/domain/payments/endpoints';
import { useState, type ReactElement } from 'react';
import { useList } from '../../api/queries.ts';
import { EmptyState, FilterChips, QueryList, Screen, SearchBar } from '../../ui/index.ts';
import { paymentsLink } from './links.ts';
import { PaymentRow } from './PaymentRow.tsx';
import { useText } from './text.ts';

export function PaymentsScreen(): ReactElement {
  const t = useText();
  const [search, setSearch] = useState<string>();
  const [status, setStatus] = useState<PaymentStatus>();

  return (
    <Screen holdsList title={t(paymentsLink.label)}>
      <QueryList
        query={useList(listPayments, { search, status })}
        header={
          <>
            <SearchBar placeholder={t('client')} onSearch={setSearch} />
            <FilterChips
              choices={[undefined, ...PAYMENT_STATUSES]}
              labelOf={(choice) => t(choice ?? 'all')}
              value={status}
              onChange={setStatus}
            />
          </>
        }
        empty={<EmptyState icon={paymentsLink.icon} hint={t('emptyHint')} />}
        isFiltered={Boolean(search || status)}
        renderRow={(payment) => <PaymentRow payment={payment} />}
      />
    </Screen>
  );
}
