import { useTranslation } from 'react-i18next';

import { useDashboard } from '../../api/dashboard';
import { ComingUp } from '../../components/dashboard/ComingUp';
import { DonationSummaryCard } from '../../components/dashboard/DonationSummaryCard';
import { FailedBroadcasts } from '../../components/dashboard/FailedBroadcasts';
import { LatestMessages } from '../../components/dashboard/LatestMessages';
import { QueueCards } from '../../components/dashboard/QueueCards';
import { QuickActions } from '../../components/dashboard/QuickActions';
import { SetupChecklist } from '../../components/dashboard/SetupChecklist';
import { QueryScrollView, Screen } from '../../components/ui';
import { useHasPermission, useSession } from '../../session/AuthProvider';

export function DashboardScreen() {
  const { t } = useTranslation();
  const [firstName] = useSession().account.name.split(' ');
  const hasInbox = useHasPermission('inbox');
  const hasEvents = useHasPermission('events');
  const showsMessages = hasInbox && !hasEvents;
  return (
    <Screen title={t('dashboard.greeting', { name: firstName })} leading="menu">
      <QueryScrollView query={useDashboard()}>
        {dashboard => (
          <>
            {dashboard.donations && (
              <DonationSummaryCard summary={dashboard.donations} />
            )}
            <QuickActions />
            {dashboard.setup && <SetupChecklist setup={dashboard.setup} />}
            {dashboard.broadcasts && (
              <FailedBroadcasts summary={dashboard.broadcasts} />
            )}
            <QueueCards dashboard={dashboard} />
            {dashboard.events && (
              <ComingUp
                events={dashboard.events}
                nextBroadcast={dashboard.broadcasts?.next}
              />
            )}
            {showsMessages && <LatestMessages />}
          </>
        )}
      </QueryScrollView>
    </Screen>
  );
}
