import { useTranslation } from 'react-i18next';

import { rsvpStatusValues, type RsvpStatus } from '../../api/schema';
import { Chip, FilterBar, SearchField } from '../ui';

type Props = {
  status: RsvpStatus | undefined;
  onStatusChange(status: RsvpStatus | undefined): void;
  onSearch(search: string | undefined): void;
};

export function AttendeeFilters({ status, onStatusChange, onSearch }: Props) {
  const { t } = useTranslation();
  return (
    <FilterBar
      search={
        <SearchField placeholder={t('rsvps.search')} onSearch={onSearch} />
      }
    >
      {[undefined, ...rsvpStatusValues].map(value => (
        <Chip
          key={value ?? 'all'}
          role="radio"
          aria-checked={value === status}
          isSelected={value === status}
          label={value ? t(`rsvps.statuses.${value}`) : t('common.all')}
          onPress={() => onStatusChange(value)}
        />
      ))}
    </FilterBar>
  );
}
