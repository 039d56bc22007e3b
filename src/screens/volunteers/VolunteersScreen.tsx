import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '../../api/hooks';
import {
  volunteerAreaValues,
  volunteerStatusValues,
  type VolunteerArea,
  type VolunteerRead,
  type VolunteerStatus,
} from '../../api/schema';
import { getVolunteerSource, useVolunteerCounts } from '../../api/volunteers';
import {
  ChoiceChips,
  FilterBar,
  IconButton,
  icons,
  QueryList,
  Screen,
  SearchField,
  Tabs,
  useColumnCount,
} from '../../components/ui';
import { RejectSheet } from '../../components/volunteers/ReviewControls';
import { getVolunteerColumns } from '../../components/volunteers/volunteerColumns';
import {
  ApplicationCard,
  VolunteerRow,
} from '../../components/volunteers/VolunteerItems';
import { ExportButton } from '../../exports/ExportButton';

export function VolunteersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState<VolunteerStatus>('pending');
  const [area, setArea] = useState<VolunteerArea>();
  const [search, setSearch] = useState<string>();
  const [rejecting, setRejecting] = useState<VolunteerRead | null>(null);
  const isQueue = status === 'pending';
  const source = getVolunteerSource({
    search,
    area,
    status,
    groupByArea: !isQueue,
  });
  const counts = useVolunteerCounts({ search, area }).data;
  const cardColumnCount = useColumnCount(340);

  const getAreaLabel = (value: VolunteerArea | undefined) =>
    t(value ? `volunteers.areas.${value}` : 'common.all');
  const openVolunteer = (volunteer: VolunteerRead) =>
    navigation.navigate('VolunteerDetail', { volunteer });
  const addAction = {
    label: t('volunteers.add'),
    onPress: () => navigation.navigate('VolunteerForm', { area }),
  };
  const listProps = {
    query: usePagedQuery(source),
    getKey: (volunteer: VolunteerRead) => volunteer.id,
    isFiltered: Boolean(search || area),
    empty: {
      icon: icons.HandHeart,
      title: t(`volunteers.empty.${status}`),
      message: t('volunteers.emptyHint'),
      action: addAction,
    },
  };

  return (
    <Screen
      title={t('shell.modules.Volunteers')}
      leading="menu"
      fill="surface"
      actions={
        <>
          <ExportButton
            fileName={['volunteers', status, area].filter(Boolean).join('-')}
            description={t('volunteers.exportHint', {
              status: t(`volunteers.statuses.${status}`),
              area: getAreaLabel(area),
            })}
            rows={source}
            columns={getVolunteerColumns()}
          />
          <IconButton
            icon={icons.Plus}
            variant="primary"
            requiresOnline
            {...addAction}
          />
        </>
      }
      tabs={
        <Tabs
          tabs={volunteerStatusValues.map(value => ({
            value,
            label: t(`volunteers.statuses.${value}`),
            count: counts?.[value],
          }))}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <FilterBar
        search={
          <SearchField placeholder={t('people.search')} onSearch={setSearch} />
        }
      >
        <ChoiceChips
          options={[undefined, ...volunteerAreaValues].map(value => ({
            value,
            label: getAreaLabel(value),
          }))}
          value={area}
          onChange={setArea}
        />
      </FilterBar>
      {isQueue ? (
        <QueryList
          key={status}
          {...listProps}
          layout="cards"
          columnCount={cardColumnCount}
          renderItem={volunteer => (
            <ApplicationCard
              volunteer={volunteer}
              onPress={() => openVolunteer(volunteer)}
              onReject={() => setRejecting(volunteer)}
            />
          )}
        />
      ) : (
        <QueryList
          key={status}
          {...listProps}
          getSectionTitle={volunteer => getAreaLabel(volunteer.area)}
          renderItem={volunteer => (
            <VolunteerRow
              volunteer={volunteer}
              onPress={() => openVolunteer(volunteer)}
            />
          )}
        />
      )}
      {rejecting && (
        <RejectSheet volunteer={rejecting} onClose={() => setRejecting(null)} />
      )}
    </Screen>
  );
}
