import { CampaignFormScreen } from './CampaignFormScreen.tsx';
import { CampaignScreen } from './CampaignScreen.tsx';
import { CampaignsScreen } from './CampaignsScreen.tsx';

export const campaignScreens = {
  Campaigns: CampaignsScreen,
  Campaign: CampaignScreen,
  CampaignForm: CampaignFormScreen,
};
