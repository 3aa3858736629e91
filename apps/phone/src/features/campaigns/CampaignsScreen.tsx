import { createCampaign, listCampaigns } from '@studio/domain/campaigns/endpoints';
import type { ReactElement } from 'react';
import { useMayCall } from '../../accounts/hooks.ts';
import { useList } from '../../api/queries.ts';
import { LinkButton } from '../../navigation/LinkButton.tsx';
import { EmptyState, QueryList, Screen } from '../../ui/index.ts';
import { CampaignCard } from './CampaignCard.tsx';
import { campaignsLink, newCampaignLink } from './links.ts';
import { useText } from './text.ts';

export function CampaignsScreen(): ReactElement {
  const t = useText();
  const mayCreate = useMayCall(createCampaign);

  return (
    <Screen
      holdsList
      title={t(campaignsLink.label)}
      footer={mayCreate && <LinkButton link={newCampaignLink} />}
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
