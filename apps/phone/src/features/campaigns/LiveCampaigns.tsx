import { useNavigation } from '@react-navigation/native';
import { listCampaigns } from '@studio/domain/campaigns/endpoints';
import type { ReactElement } from 'react';
import { useRead } from '../../api/queries.ts';
import { EmptyRow, QueryView, RowGroup, Section } from '../../ui/index.ts';
import { CampaignCard } from './CampaignCard.tsx';
import { campaignsLink } from './links.ts';
import { useText } from './text.ts';

const CAMPAIGNS_SHOWN = 3;

export function LiveCampaigns(): ReactElement {
  const t = useText();
  const navigation = useNavigation();

  const noneLive = (
    <RowGroup>
      <EmptyRow title={t('noneLive')} icon={campaignsLink.icon} />
    </RowGroup>
  );

  return (
    <Section title={t('liveCampaigns')} onSeeAll={() => campaignsLink.open(navigation)}>
      <QueryView query={useRead(listCampaigns, { live: true, limit: CAMPAIGNS_SHOWN })}>
        {({ items }) =>
          items.length > 0
            ? items.map((campaign) => <CampaignCard key={campaign.id} campaign={campaign} />)
            : noneLive
        }
      </QueryView>
    </Section>
  );
}
