import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDashboard } from '../../api/dashboard';
import { Tabs } from '../../components/ui';
import { useSession } from '../../session/AuthProvider';
import { useIsFromDashboard } from '../../utils/useOpenModule';
import { BioTab } from './BioTab';
import { CountersTab } from './CountersTab';
import { TestimonialsTab } from './TestimonialsTab';
import { TrusteesTab } from './TrusteesTab';

const TABS = [
  { name: 'counters', permission: 'impact_counters', Screen: CountersTab },
  { name: 'bio', permission: 'publishing', Screen: BioTab },
  { name: 'trustees', permission: 'publishing', Screen: TrusteesTab },
  { name: 'testimonials', permission: 'testimonials', Screen: TestimonialsTab },
] as const;

export function ImpactScreen() {
  const { t } = useTranslation();
  const { permissions } = useSession().account;
  const pendingCount = useDashboard().data?.pendingTestimonials || undefined;
  const initialTabName = useIsFromDashboard() ? 'testimonials' : undefined;
  const [tabName, setTabName] = useState<string | undefined>(initialTabName);
  const tabs = TABS.filter(tab => permissions.includes(tab.permission));
  const currentTab = tabs.find(tab => tab.name === tabName) ?? tabs[0];
  if (!currentTab) {
    return null;
  }
  if (tabs.length === 1) {
    const title = t(`impact.tabs.${currentTab.name}`);
    return <currentTab.Screen title={title} leading="menu" />;
  }
  return (
    <currentTab.Screen
      title={t('shell.modules.Impact')}
      leading="menu"
      tabs={
        <Tabs<string>
          tabs={tabs.map(({ name }) => ({
            value: name,
            label: t(`impact.tabs.${name}`),
            count: name === 'testimonials' ? pendingCount : undefined,
          }))}
          value={currentTab.name}
          onChange={setTabName}
        />
      }
    />
  );
}
