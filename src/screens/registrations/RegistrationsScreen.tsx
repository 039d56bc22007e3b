import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '../../api/hooks';
import {
  getRegistrationSource,
  useRegistrationCounts,
  useSessionLabels,
} from '../../api/registrations';
import {
  programmeValues,
  registrationStatusValues,
  type Programme,
  type RegistrationRead,
  type RegistrationStatus,
} from '../../api/schema';
import { sumCounts } from '../../components/people/sumCounts';
import { RegistrationCard } from '../../components/registrations/RegistrationCard';
import { getRegistrationColumns } from '../../components/registrations/registrationColumns';
import { StatusSheet } from '../../components/registrations/StatusControls';
import {
  FilterBar,
  FilterChip,
  IconButton,
  icons,
  QueryList,
  Screen,
  SearchField,
  Tabs,
  useColumnCount,
} from '../../components/ui';
import { ExportButton } from '../../exports/ExportButton';
import { useIsFromDashboard } from '../../utils/useOpenModule';

export function RegistrationsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const initialStatus = useIsFromDashboard() ? 'new' : undefined;
  const [status, setStatus] = useState<RegistrationStatus | undefined>(
    initialStatus,
  );
  const [programme, setProgramme] = useState<Programme>();
  const [sessionLabel, setSessionLabel] = useState<string>();
  const [search, setSearch] = useState<string>();
  const [changing, setChanging] = useState<RegistrationRead | null>(null);
  const filter = { search, programme, sessionLabel };
  const source = getRegistrationSource({ ...filter, status });
  const counts = useRegistrationCounts(filter).data;
  const sessionLabels = useSessionLabels(programme);
  const addAction = {
    label: t('registrations.add'),
    onPress: () =>
      navigation.navigate('RegistrationForm', { programme, sessionLabel }),
  };
  const tabs = [
    {
      value: undefined,
      label: t('common.all'),
      count: counts && sumCounts(counts),
    },
    ...registrationStatusValues.map(value => ({
      value,
      label: t(`registrations.statuses.${value}`),
      count: counts?.[value],
    })),
  ];

  return (
    <Screen
      title={t('shell.modules.Registrations')}
      leading="menu"
      fill="surface"
      actions={
        <>
          <ExportButton
            fileName={['registrations', programme, status]
              .filter(Boolean)
              .join('-')}
            description={t('registrations.exportHint')}
            rows={source}
            columns={getRegistrationColumns()}
          />
          <IconButton
            icon={icons.Plus}
            variant="primary"
            requiresOnline
            {...addAction}
          />
        </>
      }
      tabs={<Tabs tabs={tabs} value={status} onChange={setStatus} />}
    >
      <FilterBar
        search={
          <SearchField
            placeholder={t('registrations.search')}
            onSearch={setSearch}
          />
        }
      >
        <FilterChip
          label={t('registrations.programme')}
          options={programmeValues.map(value => ({
            value,
            label: t(`registrations.programmes.${value}`),
          }))}
          value={programme}
          onChange={newProgramme => {
            setProgramme(newProgramme);
            setSessionLabel(undefined);
          }}
        />
        <FilterChip
          label={t('registrations.session')}
          options={sessionLabels.map(label => ({ value: label, label }))}
          value={sessionLabel}
          onChange={setSessionLabel}
        />
      </FilterBar>
      <QueryList
        key={status}
        query={usePagedQuery(source)}
        layout="cards"
        columnCount={useColumnCount(340)}
        getKey={registration => registration.id}
        isFiltered={Boolean(search || programme || sessionLabel)}
        renderItem={registration => (
          <RegistrationCard
            registration={registration}
            onChangeStatus={() => setChanging(registration)}
          />
        )}
        empty={{
          icon: icons.ClipboardList,
          title: t(`registrations.empty.${status ?? 'all'}`),
          message: t('registrations.emptyHint'),
          action: addAction,
        }}
      />
      {changing && (
        <StatusSheet
          registration={changing}
          onClose={() => setChanging(null)}
        />
      )}
    </Screen>
  );
}
