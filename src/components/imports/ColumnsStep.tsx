import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ImportChoices } from '../../api/imports';
import {
  ledgerFieldValues,
  paymentMethodValues,
  type ImportResult,
  type LedgerColumn,
  type LedgerField,
} from '../../api/schema';
import { spacing } from '../../constants/theme';
import {
  Badge,
  Button,
  ChoiceChips,
  Column,
  Field,
  Icon,
  icons,
  Notice,
  OptionSheet,
  Row,
  RowGroup,
  Text,
  Touchable,
} from '../ui';
import {
  assignField,
  buildColumnMapping,
  getColumnTitle,
} from './columnMapping';
import { StepLayout, type StepProps } from './StepLayout';

const REQUIRED_FIELDS: LedgerField[] = ['date', 'donorName', 'amount'];

type Props = StepProps & {
  fileName: string;
  choices: ImportChoices;
  result: ImportResult;
  onChooseSheet(sheetName: string): void;
  onBack(): void;
  /** Receives null if `result` already reflects the choices. */
  onContinue(changedChoices: ImportChoices | null): void;
};

export function ColumnsStep({
  fileName,
  choices,
  result,
  errorText,
  onChooseSheet,
  onBack,
  onContinue,
}: Props) {
  const { t } = useTranslation();
  const [columns, setColumns] = useState(result.columns);
  const [defaultMethod, setDefaultMethod] = useState(choices.defaultMethod);
  const [openColumn, setOpenColumn] = useState<LedgerColumn | null>(null);

  const isMapped = (field: LedgerField) =>
    columns.some(column => column.field === field);
  const missingFields = REQUIRED_FIELDS.filter(field => !isMapped(field));
  const hasRowsWithoutMethod =
    !isMapped('method') ||
    choices.defaultMethod !== undefined ||
    result.errors.some(
      ({ code, field }) => code === 'missing_value' && field === 'method',
    );
  const needsMethod = !isMapped('method') && defaultMethod === undefined;
  const canContinue = missingFields.length === 0 && !needsMethod;

  function submitChoices() {
    const isChanged =
      columns !== result.columns || defaultMethod !== choices.defaultMethod;
    const columnMapping = buildColumnMapping(columns);
    onContinue(isChanged ? { ...choices, columnMapping, defaultMethod } : null);
  }

  return (
    <StepLayout
      errorText={errorText}
      buttons={
        <>
          <Button
            variant="neutral"
            label={t('ledgerImport.file.change')}
            onPress={onBack}
          />
          <Button
            grow
            label={t('common.continue')}
            requiresOnline
            disabled={!canContinue}
            onPress={submitChoices}
          />
        </>
      }
    >
      <Column>
        <Text role="heading" variant="subheading">
          {fileName}
        </Text>
        <Text variant="small" color="textSecondary">
          {t('ledgerImport.columns.hint')}
        </Text>
      </Column>
      {result.sheetNames.length > 1 && (
        <Field
          label={t('ledgerImport.columns.sheet')}
          hint={t('ledgerImport.columns.sheetHint')}
        >
          <ChoiceChips
            options={result.sheetNames.map(name => ({
              value: name,
              label: name,
            }))}
            value={result.sheetName ?? ''}
            onChange={onChooseSheet}
          />
        </Field>
      )}
      {missingFields.length > 0 && (
        <Notice
          tone="warning"
          message={t('ledgerImport.columns.missing', {
            fields: missingFields
              .map(field => t(`ledgerImport.fields.${field}`))
              .join(', '),
          })}
        />
      )}
      {hasRowsWithoutMethod && (
        <Field
          label={t('ledgerImport.columns.defaultMethod')}
          hint={needsMethod ? t('ledgerImport.columns.methodHint') : undefined}
        >
          <ChoiceChips
            options={paymentMethodValues.map(value => ({
              value,
              label: t(`donations.methods.${value}`),
            }))}
            value={defaultMethod}
            onChange={setDefaultMethod}
          />
        </Field>
      )}
      <RowGroup>
        {columns.map(column => (
          <ColumnRow
            key={column.index}
            column={column}
            onPress={() => setOpenColumn(column)}
          />
        ))}
      </RowGroup>
      {openColumn && (
        <OptionSheet
          isVisible
          title={t('ledgerImport.columns.question', {
            title: getColumnTitle(openColumn),
          })}
          onClose={() => setOpenColumn(null)}
          options={[null, ...ledgerFieldValues].map(value => ({
            value,
            label: t(`ledgerImport.fields.${value ?? 'none'}`),
          }))}
          value={openColumn.field}
          onChange={field =>
            setColumns(assignField(columns, openColumn.index, field))
          }
        />
      )}
    </StepLayout>
  );
}

function ColumnRow({
  column,
  onPress,
}: {
  column: LedgerColumn;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const title = getColumnTitle(column);
  const fieldLabel = t(`ledgerImport.fields.${column.field ?? 'none'}`);
  return (
    <Touchable
      aria-label={`${title}: ${fieldLabel}`}
      style={styles.column}
      onPress={onPress}
    >
      <Row justify="space-between" wrap>
        <Text weight="medium">{title}</Text>
        <Row gap="xs">
          <Badge
            tone={column.field ? 'primary' : 'neutral'}
            label={fieldLabel}
          />
          <Icon icon={icons.ChevronDown} size={16} color="textSecondary" />
        </Row>
      </Row>
      <Text variant="small" color="textSecondary" numberOfLines={1}>
        {column.samples.join(' · ') || t('ledgerImport.columns.noSamples')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
