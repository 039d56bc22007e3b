import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getDonorSource } from '../../api/donors';
import { usePagedQuery } from '../../api/hooks';
import { DonorRow } from '../../components/donors/DonorRow';
import {
  Chip,
  FilterBar,
  icons,
  QueryList,
  Screen,
  SearchField,
  type TabScreenProps,
} from '../../components/ui';

const VIEWS = ['all', 'top', 'duplicates'] as const;
const FILTERS_BY_VIEW = {
  all: {},
  top: { sort: 'total' },
  duplicates: { hasDuplicates: true },
} as const;

export function DonorsTab(screenProps: TabScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState<string>();
  const [view, setView] = useState<(typeof VIEWS)[number]>('all');
  const query = usePagedQuery(
    getDonorSource({ search, ...FILTERS_BY_VIEW[view] }),
  );

  return (
    <Screen {...screenProps} fill="surface">
      <FilterBar
        search={
          <SearchField placeholder={t('donors.search')} onSearch={setSearch} />
        }
      >
        {VIEWS.map(name => (
          <Chip
            key={name}
            role="radio"
            aria-checked={name === view}
            label={t(`donors.views.${name}`)}
            isSelected={name === view}
            onPress={() => setView(name)}
          />
        ))}
      </FilterBar>
      <QueryList
        query={query}
        getKey={donor => donor.id}
        isFiltered={Boolean(search)}
        renderItem={donor => (
          <DonorRow
            donor={donor}
            onPress={() =>
              navigation.navigate('DonorDetail', { id: donor.id, donor })
            }
          />
        )}
        empty={
          view === 'duplicates'
            ? {
                icon: icons.UserCheck,
                tone: 'success',
                title: t('donors.noDuplicates'),
                message: t('donors.noDuplicatesHint'),
              }
            : {
                icon: icons.Users,
                title: t('donors.empty'),
                message: t('donors.emptyHint'),
                action: {
                  label: t('donations.add'),
                  onPress: () => navigation.navigate('DonationForm', {}),
                },
              }
        }
      />
    </Screen>
  );
}
