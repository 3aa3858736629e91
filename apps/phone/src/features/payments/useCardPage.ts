import { recheckPayment } from '@studio/domain/payments/endpoints';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCall } from '../../api/queries.ts';
import { useDevice } from '../../device/device.ts';

/** Opens a payment's card page. How the browser closes proves nothing, so the gateway is asked afterwards. */
export function useCardPage(): UseMutationResult<void, Error, { id: string; redirectUrl: string }> {
  const { openCardPage } = useDevice();
  const recheck = useCall(recheckPayment);

  return useMutation({
    async mutationFn({ id, redirectUrl }) {
      await openCardPage(redirectUrl);
      await recheck({ paymentId: id });
    },
  });
}
