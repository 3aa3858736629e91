import type { StaticScreenProps } from '@react-navigation/native';
import {
  CAMPAIGN_PLATFORM_NAMES,
  CAMPAIGN_PLATFORMS,
  type Campaign,
} from '@studio/domain/campaigns/campaign';
import { createCampaign, trashCampaign, updateCampaign } from '@studio/domain/campaigns/endpoints';
import type { ReactElement } from 'react';
import { useToday } from '../../accounts/clock.ts';
import { useCall } from '../../api/queries.ts';
import {
  ChoiceField,
  DayField,
  FormScreen,
  MoneyField,
  TextField,
  useNewId,
  useSavingForm,
} from '../../forms/index.ts';
import { useStack } from '../../navigation/useStack.ts';
import { TrashButton } from '../trash/TrashButton.tsx';
import { newCampaignLink } from './links.ts';
import { useText } from './text.ts';

const THE_FORM_AND_ITS_CAMPAIGN = 2;

/** Edits the campaign that it is given, or else adds one. */
export function CampaignFormScreen({ route }: StaticScreenProps<{ campaign?: Campaign }>): ReactElement {
  const t = useText();
  const stack = useStack();
  const { campaign } = route.params;
  const blank = {
    id: useNewId(),
    name: '',
    platform: 'instagram',
    startsOn: useToday(),
    spend: null,
  } as const;

  const form = useSavingForm({
    schema: createCampaign.input,
    defaults: campaign ?? blank,
    save: useCall(campaign ? updateCampaign : createCampaign),
    onSaved: () => (campaign ? stack.goBack() : stack.replace('Campaign', { campaignId: blank.id })),
  });
  const { control } = form;
  const platforms = CAMPAIGN_PLATFORMS.map((value) => ({ value, label: t(CAMPAIGN_PLATFORM_NAMES[value]) }));

  return (
    <FormScreen title={t(campaign ? 'editCampaign' : newCampaignLink.label)} form={form}>
      <TextField control={control} name="name" label={t('name')} />
      <ChoiceField control={control} name="platform" choices={platforms} label={t('platform')} />
      <DayField control={control} name="startsOn" label={t('startsOn')} />
      <DayField control={control} name="endsOn" label={t('endsOn')} />
      <MoneyField control={control} name="budget" label={t('budget')} />
      <MoneyField control={control} name="spend" optional label={t('spend')} hint={t('spendHint')} />
      {campaign && (
        <TrashButton
          endpoint={trashCampaign}
          id={campaign.id}
          label={t('deleteCampaign')}
          onTrashed={() => stack.pop(THE_FORM_AND_ITS_CAMPAIGN)}
        />
      )}
    </FormScreen>
  );
}
