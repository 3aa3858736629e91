import { recheckPayment, type Payment } from '@studio/domain/payments/endpoints';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useWrite } from '../../api/queries.ts';

/** Has the server ask the gateway about a pending payment: now, and each time the app is reopened. */
export function useRecheck({ id: paymentId, status }: Payment): void {
  const { mutate: recheck } = useWrite(recheckPayment);

  useEffect(() => {
    if (status !== 'pending') return undefined;

    recheck({ paymentId });
    const reopening = AppState.addEventListener('change', (state) => {
      if (state === 'active') recheck({ paymentId });
    });
    return () => reopening.remove();
  }, [recheck, paymentId, status]);
}
