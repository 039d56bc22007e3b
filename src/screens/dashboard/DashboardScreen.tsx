import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDashboard } from '../../api/dashboard';
import { DonationSummaryCard } from '../../components/dashboard/DonationSummaryCard';
import { QueueCards } from '../../components/dashboard/QueueCards';
import {
  Button,
  icons,
  QueryScrollView,
  Row,
  Screen,
} from '../../components/ui';
import { useSession } from '../../session/AuthProvider';

export function DashboardScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [firstName] = useSession().account.name.split(' ');
  return (
    <Screen title={t('dashboard.greeting', { name: firstName })} leading="menu">
      <QueryScrollView query={useDashboard()}>
        {dashboard => (
          <>
            {dashboard.donations && (
              <DonationSummaryCard summary={dashboard.donations} />
            )}
            <Row gap="md" wrap>
              {dashboard.donations && (
                <Button
                  grow
                  size="small"
                  variant="tinted"
                  icon={icons.Plus}
                  label={t('donations.add')}
                  requiresOnline
                  onPress={() => navigation.navigate('DonationForm', {})}
                />
              )}
            </Row>
            <QueueCards dashboard={dashboard} />
          </>
        )}
      </QueryScrollView>
    </Screen>
  );
}
