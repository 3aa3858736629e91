import { useNavigation } from '@react-navigation/native';
import { createCampaign, listCampaigns } from '@studio/domain/campaigns/endpoints';
import type { ReactElement } from 'react';
import { useMayCall } from '../../accounts/hooks.ts';
import { useList } from '../../api/queries.ts';
import { Button, EmptyState, QueryList, Screen } from '../../ui/index.ts';
import { CampaignCard } from './CampaignCard.tsx';
import { campaignsLink, newCampaignLink } from './links.ts';
import { useText } from './text.ts';

export function CampaignsScreen(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const mayCreate = useMayCall(createCampaign);
  const { icon, label, open } = newCampaignLink;

  return (
    <Screen
      holdsList
      title={t(campaignsLink.label)}
      footer={mayCreate && <Button icon={icon} label={t(label)} onPress={() => open(navigation)} />}
    >
      <QueryList
        asCards
        query={useList(listCampaigns, {})}
        empty={<EmptyState icon={campaignsLink.icon} hint={t('emptyHint')} />}
        renderRow={(campaign) => <CampaignCard campaign={campaign} />}
      />
    </Screen>
  );
}
