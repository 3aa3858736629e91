import { useNavigation } from '@react-navigation/native';
import { currentContract } from '@studio/domain/contracts/term';
import { getSubscription, listSubscribers } from '@studio/domain/subscribers/endpoints';
import type { ReactElement } from 'react';
import { useToday } from '../../accounts/clock.ts';
import { useRead } from '../../api/queries.ts';
import { EmptyRow, QueryView, Section, ShortList } from '../../ui/index.ts';
import { useClientId } from '../clients/useClientId.ts';
import { PostsProgress } from '../contracts/ContractsSection.tsx';
import { renewalsLink } from './links.ts';
import { SubscriberRow } from './SubscriberRow.tsx';
import { SubscriptionCard } from './SubscriptionCard.tsx';
import { useText } from './text.ts';

const ROWS_SHOWN = 4;

export function MySubscriptionCard(): ReactElement {
  const query = useRead(getSubscription, { clientId: useClientId() });
  const standing = query.data?.contracts.filter((contract) => !contract.voidedAt) ?? [];
  const current = currentContract(standing, useToday());

  return (
    <QueryView query={query} skeletonRows={2}>
      {(subscription) => (
        <SubscriptionCard subscription={subscription}>
          {current && <PostsProgress contract={current} />}
        </SubscriptionCard>
      )}
    </QueryView>
  );
}

export function ExpiringSubscribers(): ReactElement {
  const t = useText();
  const navigation = useNavigation();

  return (
    <Section title={t('expiringSoon')} onSeeAll={() => renewalsLink.open(navigation)}>
      <ShortList
        query={useRead(listSubscribers, { filter: 'expiring', limit: ROWS_SHOWN })}
        skeletonRows={2}
        renderRow={(subscriber) => <SubscriberRow subscriber={subscriber} />}
        empty={<EmptyRow icon={renewalsLink.icon} title={t('noneExpiring')} />}
      />
    </Section>
  );
}
