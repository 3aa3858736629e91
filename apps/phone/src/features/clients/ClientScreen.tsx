import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import {
  checkClientDeletion,
  getClient,
  HAS_MONEY_HISTORY,
  trashClient,
  updateClient,
  type Client,
} from '@studio/domain/clients/endpoints';
import { formatPhoneNumber } from '@studio/domain/clients/phoneNumber';
import { createEpisodes } from '@studio/domain/episodes/endpoints';
import { listPlatformAccounts } from '@studio/domain/platformAccounts/endpoints';
import { getClientJourney } from '@studio/domain/reports/endpoints';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useMayCall } from '../../accounts/hooks.ts';
import { useRead } from '../../api/queries.ts';
import { LinkMenu } from '../../navigation/LinkMenu.tsx';
import { Button, Card, Fact, IconButton, QueryView, Screen } from '../../ui/index.ts';
import { ClientChats } from '../chat/ClientChats.tsx';
import { ClientEpisodes } from '../episodes/ClientEpisodes.tsx';
import { NotesSection } from '../notes/NotesSection.tsx';
import { platformAccountsLink } from '../platformAccounts/links.ts';
import { receiptsOfClientLink } from '../receipts/links.ts';
import { journeyOfClientLink } from '../reports/links.ts';
import { SubscriptionDetails } from '../subscribers/SubscriptionDetails.tsx';
import { TrashButton } from '../trash/TrashButton.tsx';
import { useObstacle } from '../trash/useObstacle.ts';
import { useText } from './text.ts';

function ContactCard({ client: { phone, email, salesperson } }: { client: Client }): ReactElement {
  const t = useText();

  return (
    <Card>
      <Fact label={t('phone')} value={formatPhoneNumber(phone)} />
      {email ? <Fact label={t('email')} value={email} /> : null}
      {salesperson && <Fact label={t('salesperson')} value={salesperson.name} />}
      <Button
        look="secondary"
        icon={Phone}
        label={t('call')}
        onPress={() => void Linking.openURL(`tel:${phone}`)}
      />
    </Card>
  );
}

function DeleteButton({ clientId }: { clientId: string }): ReactElement | null {
  const t = useText();
  const navigation = useNavigation();
  const obstacle = useObstacle(checkClientDeletion, clientId);
  if (obstacle === undefined || obstacle?.code === HAS_MONEY_HISTORY) return null;

  return (
    <TrashButton
      endpoint={trashClient}
      id={clientId}
      label={t('deleteClient')}
      consequence={t('deleteClientHint')}
      disabledBecause={obstacle?.message}
      onTrashed={navigation.goBack}
    />
  );
}

export function ClientScreen({ route }: StaticScreenProps<{ clientId: string }>): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const mayEdit = useMayCall(updateClient);
  const mayPlanEpisodes = useMayCall(createEpisodes);
  const maySeeAccounts = useMayCall(listPlatformAccounts);
  const maySeeJourney = useMayCall(getClientJourney);
  const query = useRead(getClient, route.params);

  const { clientId } = route.params;
  const links = [
    ...(maySeeAccounts ? [platformAccountsLink(clientId)] : []),
    ...(maySeeJourney ? [journeyOfClientLink(clientId)] : []),
  ];

  return (
    <Screen
      title={query.data?.name ?? ''}
      headerAction={
        mayEdit &&
        query.data && (
          <IconButton
            icon={Pencil}
            label={t('editClient')}
            onPress={() => navigation.navigate('ClientForm', { client: query.data })}
          />
        )
      }
    >
      <QueryView query={query}>
        {(client) => (
          <>
            <SubscriptionDetails clientId={clientId} />
            <LinkMenu links={[receiptsOfClientLink(client), ...links]} />
            <ContactCard client={client} />
            <ClientChats clientId={clientId} />
            <NotesSection clientId={clientId} />
            {mayPlanEpisodes && <ClientEpisodes client={client} />}
            <DeleteButton clientId={clientId} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
