import { CampaignFormScreen } from '../../screens/donations/CampaignFormScreen';
import { DonationDetailScreen } from '../../screens/donations/DonationDetailScreen';
import { DonationFormScreen } from '../../screens/donations/DonationFormScreen';
import { DonationMoveScreen } from '../../screens/donors/DonationMoveScreen';
import { DonorDetailScreen } from '../../screens/donors/DonorDetailScreen';
import { DonorFormScreen } from '../../screens/donors/DonorFormScreen';
import { DonorMergeScreen } from '../../screens/donors/DonorMergeScreen';
import { DonorMergeSearchScreen } from '../../screens/donors/DonorMergeSearchScreen';
import { DonorStatementScreen } from '../../screens/donors/DonorStatementScreen';
import { MissingReceiptsScreen } from '../../screens/receipts/MissingReceiptsScreen';
import { ReceiptNumberFormScreen } from '../../screens/receipts/ReceiptNumberFormScreen';
import { ReceiptScreen } from '../../screens/receipts/ReceiptScreen';
import { ReceiptSettingsScreen } from '../../screens/receipts/ReceiptSettingsScreen';
import { TaxApprovalFormScreen } from '../../screens/receipts/TaxApprovalFormScreen';
import { TrustDetailsFormScreen } from '../../screens/receipts/TrustDetailsFormScreen';

export const donationScreens = {
  CampaignForm: CampaignFormScreen,
  DonationDetail: DonationDetailScreen,
  DonationForm: DonationFormScreen,
  DonationMove: DonationMoveScreen,
  DonorDetail: DonorDetailScreen,
  DonorForm: DonorFormScreen,
  DonorMerge: DonorMergeScreen,
  DonorMergeSearch: DonorMergeSearchScreen,
  DonorStatement: DonorStatementScreen,
  MissingReceipts: MissingReceiptsScreen,
  Receipt: ReceiptScreen,
  ReceiptNumberForm: ReceiptNumberFormScreen,
  ReceiptSettings: ReceiptSettingsScreen,
  TaxApprovalForm: TaxApprovalFormScreen,
  TrustDetailsForm: TrustDetailsFormScreen,
};
