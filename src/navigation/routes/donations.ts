import { CampaignFormScreen } from '../../screens/donations/CampaignFormScreen';
import { DonationDetailScreen } from '../../screens/donations/DonationDetailScreen';
import { DonationFormScreen } from '../../screens/donations/DonationFormScreen';

export const donationScreens = {
  CampaignForm: CampaignFormScreen,
  DonationDetail: DonationDetailScreen,
  DonationForm: DonationFormScreen,
};
