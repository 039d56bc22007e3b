import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getDonorSource } from '../../api/donors';
import { usePagedQuery } from '../../api/hooks';
import type { DonorRead } from '../../api/schema';
import {
  ActionRow,
  FilterBar,
  icons,
  QueryList,
  Screen,
  SearchField,
} from '../ui';
import { DonorRow } from './DonorRow';

type Props = {
  title: string;
  excludedId: string | null;
  onPick(donor: DonorRead): void;
  /** Offers the searched text as the name of a new donor. */
  onPickNewName?(name: string): void;
};

/** A screen that searches the donors for one to choose. */
export function DonorPicker({
  title,
  excludedId,
  onPick,
  onPickNewName,
}: Props) {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const query = usePagedQuery(getDonorSource({ search }));
  return (
    <Screen title={title} leading="close" fill="surface">
      <FilterBar
        search={
          <SearchField placeholder={t('donors.search')} onSearch={setSearch} />
        }
      />
      {onPickNewName && search && (
        <ActionRow
          icon={icons.UserPlus}
          label={t('donors.move.newDonor', { name: search })}
          requiresOnline
          onPress={() => onPickNewName(search)}
        />
      )}
      <QueryList
        query={{
          ...query,
          data: query.data?.filter(donor => donor.id !== excludedId),
        }}
        getKey={donor => donor.id}
        isFiltered={Boolean(search)}
        renderItem={donor => (
          <DonorRow donor={donor} onPress={() => onPick(donor)} />
        )}
        empty={{ icon: icons.Users, title: t('donors.noOthers') }}
      />
    </Screen>
  );
}
