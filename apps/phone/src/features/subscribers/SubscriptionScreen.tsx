import type { StaticScreenProps } from '@react-navigation/native';
import { getSubscription } from '@studio/domain/subscribers/endpoints';
import type { ReactElement } from 'react';
import { useRead } from '../../api/queries.ts';
import { Screen } from '../../ui/index.ts';
import { useClientId } from '../clients/useClientId.ts';
import { SubscriptionDetails } from './SubscriptionDetails.tsx';

export function SubscriptionScreen({ route }: StaticScreenProps<{ clientId?: string }>): ReactElement {
  const clientId = useClientId(route.params.clientId);

  return (
    <Screen title={useRead(getSubscription, { clientId }).data?.name ?? ''}>
      <SubscriptionDetails clientId={clientId} />
    </Screen>
  );
}
