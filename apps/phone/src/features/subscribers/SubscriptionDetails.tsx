import { useNavigation } from '@react-navigation/native';
import { signContract } from '@studio/domain/contracts/endpoints';
import { startPayment } from '@studio/domain/payments/endpoints';
import { issueReceipt } from '@studio/domain/receipts/endpoints';
import { getPromotionMoney, getSubscription, type Subscription } from '@studio/domain/subscribers/endpoints';
import type { ReactElement } from 'react';
import { useMayCall } from '../../accounts/hooks.ts';
import { useRead } from '../../api/queries.ts';
import { LinkButton } from '../../navigation/LinkButton.tsx';
import { Button, QueryView } from '../../ui/index.ts';
import { ContractsSection } from '../contracts/ContractsSection.tsx';
import { newContractLink } from '../contracts/links.ts';
import { payLink } from '../payments/links.ts';
import { newReceiptLink } from '../receipts/links.ts';
import { PromotionMoneyCard } from './PromotionMoneyCard.tsx';
import { SubscriptionCard } from './SubscriptionCard.tsx';
import { useText } from './text.ts';

function Actions({ subscription: { id, name, status } }: { subscription: Subscription }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const hasContract = status !== 'no_contract';
  const mayPay = useMayCall(startPayment) && hasContract;
  const mayIssue = useMayCall(issueReceipt) && hasContract;
  const maySign = useMayCall(signContract);
  const client = { id, name };

  return (
    <>
      {mayPay && <LinkButton link={payLink} />}
      {mayIssue && (
        <Button
          icon={newReceiptLink.icon}
          label={t(newReceiptLink.label)}
          onPress={() => navigation.navigate('ReceiptForm', { client })}
        />
      )}
      {maySign && (
        <Button
          look={hasContract ? 'secondary' : 'primary'}
          icon={newContractLink.icon}
          label={t(newContractLink.label)}
          onPress={() => navigation.navigate('ContractForm', { client })}
        />
      )}
    </>
  );
}

/** A client's status, balance, contracts and promotion money, with what this role may do about them. */
export function SubscriptionDetails({ clientId }: { clientId: string }): ReactElement {
  const maySeePromotion = useMayCall(getPromotionMoney);

  return (
    <QueryView query={useRead(getSubscription, { clientId })}>
      {(subscription) => (
        <>
          <SubscriptionCard subscription={subscription}>
            <Actions subscription={subscription} />
          </SubscriptionCard>
          <ContractsSection contracts={subscription.contracts} />
          {maySeePromotion && subscription.contracts.length > 0 && <PromotionMoneyCard clientId={clientId} />}
        </>
      )}
    </QueryView>
  );
}
