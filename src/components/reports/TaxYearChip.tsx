import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTaxYear } from '../../utils/dateFormats';
import { getTaxYear, getToday } from '../../utils/dates';
import { Chip, icons, OptionSheet } from '../ui';

const OFFERED_YEAR_COUNT = 10;

type Props = { value: number; onChange(taxYear: number): void };

export function TaxYearChip({ value, onChange }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = Array.from({ length: OFFERED_YEAR_COUNT }, (_, age) => {
    const taxYear = getTaxYear(getToday()) - age;
    return { value: taxYear, label: formatTaxYear(taxYear) };
  });
  return (
    <>
      <Chip
        label={t('reports.taxYear', { year: formatTaxYear(value) })}
        isSelected
        trailingIcon={icons.ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={t('reports.chooseYear')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
