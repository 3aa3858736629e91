import { getLeadCampaign, listCampaigns, setLeadCampaign } from '@studio/domain/campaigns/endpoints';
import { useState, type ReactElement } from 'react';
import { useRead, useWrite } from '../../api/queries.ts';
import { PickerSheet } from '../../forms/index.ts';
import { ErrorText, IconTile, Row, RowGroup } from '../../ui/index.ts';
import { campaignsLink } from './links.ts';
import { useText } from './text.ts';

/** Lets sales say which campaign brought a lead. */
export function LeadCampaign({ leadId }: { leadId: string }): ReactElement | null {
  const t = useText();
  const { data } = useRead(getLeadCampaign, { leadId });
  const write = useWrite(setLeadCampaign);
  const [isPicking, setIsPicking] = useState(false);
  if (!data || data.wasAlreadyClient) return null;

  return (
    <RowGroup>
      <Row
        title={t('campaign')}
        subtitle={data.campaign?.name ?? t('whichCampaign')}
        leading={<IconTile icon={campaignsLink.icon} size={36} />}
        onPress={() => setIsPicking(true)}
      >
        <ErrorText error={write.error} />
      </Row>
      {isPicking && (
        <PickerSheet
          title={t('campaign')}
          endpoint={listCampaigns}
          filters={{}}
          emptyHint={t('emptyHint')}
          chosenId={data.campaign?.id}
          onPick={({ id }) => write.mutate({ leadId, campaignId: id })}
          onClear={data.campaign ? () => write.mutate({ leadId, campaignId: null }) : undefined}
          onClose={() => setIsPicking(false)}
        />
      )}
    </RowGroup>
  );
}
