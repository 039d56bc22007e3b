import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Tabs } from '../../components/ui';
import { DonorsTab } from '../donors/DonorsTab';
import { ReportsTab } from '../reports/ReportsTab';
import { CampaignsTab } from './CampaignsTab';
import { LedgerTab } from './LedgerTab';

const TAB_NAMES = ['ledger', 'campaigns', 'donors', 'reports'] as const;
const TAB_SCREENS = {
  ledger: LedgerTab,
  campaigns: CampaignsTab,
  donors: DonorsTab,
  reports: ReportsTab,
};

/** Each tab draws the screen, since the header's actions differ between them. */
export function DonationsScreen() {
  const { t } = useTranslation();
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('ledger');
  const tabs = TAB_NAMES.map(value => ({
    value,
    label: t(`donations.tabs.${value}`),
  }));
  const TabScreen = TAB_SCREENS[tabName];
  return (
    <TabScreen
      title={t('shell.modules.Donations')}
      leading="menu"
      tabs={<Tabs tabs={tabs} value={tabName} onChange={setTabName} />}
    />
  );
}
