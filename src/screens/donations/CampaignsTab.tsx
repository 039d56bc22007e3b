import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCampaigns } from '../../api/campaigns';
import { CampaignCard } from '../../components/donations/CampaignCard';
import {
  IconButton,
  icons,
  QueryList,
  Screen,
  useColumnCount,
  type TabScreenProps,
} from '../../components/ui';

export function CampaignsTab(screenProps: TabScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addAction = {
    label: t('campaigns.add'),
    onPress: () => navigation.navigate('CampaignForm', {}),
  };
  return (
    <Screen
      {...screenProps}
      actions={
        <IconButton
          icon={icons.Plus}
          variant="primary"
          requiresOnline
          {...addAction}
        />
      }
    >
      <QueryList
        query={useCampaigns()}
        layout="cards"
        columnCount={useColumnCount(340)}
        getKey={campaign => campaign.id}
        renderItem={campaign => (
          <CampaignCard
            campaign={campaign}
            onPress={() => navigation.navigate('CampaignForm', { campaign })}
          />
        )}
        empty={{
          icon: icons.Target,
          title: t('campaigns.empty'),
          message: t('campaigns.emptyHint'),
          action: addAction,
        }}
      />
    </Screen>
  );
}
