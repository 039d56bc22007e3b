import { t } from 'i18next';
import { useState } from 'react';

import { formatDate } from '../../utils/dateFormats';
import { getToday } from '../../utils/dates';
import {
  getPeriodRange,
  PERIOD_NAMES,
  type Period,
  type PeriodName,
} from '../../utils/periods';
import { Button } from './Button';
import { Chip } from './Chip';
import { DateInput } from './form/DateField';
import { FieldRow } from './form/Field';
import * as icons from './icons';
import { OptionSheet } from './OptionSheet';
import { Sheet } from './Sheet';

export function formatPeriod(period: Period): string {
  return typeof period === 'string'
    ? t(`common.periods.${period}`)
    : t('common.periods.range', {
        from: formatDate(period.dateFrom),
        to: formatDate(period.dateTo),
      });
}

type Props = { value: Period; onChange(period: Period): void };

/** Filters by a named period or by two dates. */
export function PeriodChip({ value, onChange }: Props) {
  const [openSheet, setOpenSheet] = useState<'periods' | 'dates' | null>(null);
  const title = t('common.periods.title');
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <Chip
        label={formatPeriod(value)}
        aria-label={`${title}: ${formatPeriod(value)}`}
        isSelected={value !== 'allTime'}
        trailingIcon={icons.ChevronDown}
        onPress={() => setOpenSheet('periods')}
      />
      <OptionSheet<PeriodName | 'custom'>
        title={title}
        isVisible={openSheet === 'periods'}
        onClose={closeSheet}
        options={[...PERIOD_NAMES, 'custom' as const].map(name => ({
          value: name,
          label: t(`common.periods.${name}`),
        }))}
        value={typeof value === 'string' ? value : 'custom'}
        onChange={name =>
          name === 'custom' ? setOpenSheet('dates') : onChange(name)
        }
      />
      <Sheet
        title={t('common.periods.custom')}
        isVisible={openSheet === 'dates'}
        onClose={closeSheet}
      >
        <RangeFields
          value={value}
          onChange={range => {
            closeSheet();
            onChange(range);
          }}
        />
      </Sheet>
    </>
  );
}

function RangeFields({ value, onChange }: Props) {
  const range = getPeriodRange(value);
  const [dateFrom, setDateFrom] = useState(range.dateFrom ?? getToday());
  const [dateTo, setDateTo] = useState(range.dateTo ?? getToday());
  const orderedRange =
    dateFrom <= dateTo
      ? { dateFrom, dateTo }
      : { dateFrom: dateTo, dateTo: dateFrom };
  return (
    <>
      <FieldRow>
        <DateInput
          label={t('common.periods.from')}
          value={dateFrom}
          onChange={date => date && setDateFrom(date)}
        />
        <DateInput
          label={t('common.periods.to')}
          value={dateTo}
          onChange={date => date && setDateTo(date)}
        />
      </FieldRow>
      <Button
        label={t('common.apply')}
        onPress={() => onChange(orderedRange)}
      />
    </>
  );
}
