import { getLeadCampaign, listCampaigns, setLeadCampaign } from '@studio/domain/campaigns/endpoints';
import { useState, type ReactElement } from 'react';
import { useRead, useWrite } from '../../api/queries.ts';
import { PickerSheet } from '../../forms/PickerField.tsx';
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

  function choose(campaignId: string | null): void {
    setIsPicking(false);
    write.mutate({ leadId, campaignId });
  }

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
          onPick={({ id }) => choose(id)}
          onClear={data.campaign ? () => choose(null) : undefined}
          onClose={() => setIsPicking(false)}
        />
      )}
    </RowGroup>
  );
}
