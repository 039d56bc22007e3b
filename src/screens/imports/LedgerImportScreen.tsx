import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '../../api/errors';
import type { ImportResult } from '../../api/schema';
import { ColumnsStep } from '../../components/imports/ColumnsStep';
import { FileStep } from '../../components/imports/FileStep';
import { ReviewStep } from '../../components/imports/ReviewStep';
import { StepIndicator } from '../../components/imports/StepIndicator';
import { StepLayout } from '../../components/imports/StepLayout';
import { UploadProgress } from '../../components/imports/UploadProgress';
import { useLedgerImport } from '../../components/imports/useLedgerImport';
import { useFilePicker } from '../../components/media/useFilePicker';
import { Button, icons, Screen, StateMessage } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { getErrorText } from '../../i18n/errorText';

export function LedgerImportScreen() {
  const { t } = useTranslation();
  const { state, upload, error, sendFile, showStep, cancelPreview } =
    useLedgerImport();

  const picker = useFilePicker(([file]) => {
    // From the review, the user picks a corrected copy, which keeps the sheet and the columns.
    const choices = state.step === 'review' ? state.choices : {};
    return file && sendFile('columns', file, choices);
  });
  const pickFile = () => picker.pickDocument('spreadsheet');

  function describeError(): string {
    if (hasErrorCode(error, 'unreadable_ledger') && error.params.rowNumber) {
      return t('ledgerImport.unbalancedQuote', {
        number: error.params.rowNumber,
      });
    }
    const mayHaveImported =
      state.step === 'review' && hasErrorCode(error, 'timeout', 'unreachable');
    return mayHaveImported
      ? t('ledgerImport.retryIsSafe')
      : getErrorText(error);
  }

  function renderStep() {
    const errorText = error ? describeError() : null;
    if (state.step === 'file') {
      return <FileStep errorText={errorText} onPickFile={pickFile} />;
    }
    const { step, file, choices, result } = state;
    if (step === 'done') {
      return <DoneStep result={result} />;
    }
    return step === 'columns' ? (
      <ColumnsStep
        key={result.sheetName}
        fileName={file.name}
        choices={choices}
        result={result}
        errorText={errorText}
        onChooseSheet={sheetName => sendFile('columns', file, { sheetName })}
        onBack={() => showStep({ step: 'file' })}
        onContinue={changedChoices =>
          changedChoices
            ? sendFile('review', file, changedChoices)
            : showStep({ ...state, step: 'review' })
        }
      />
    ) : (
      <ReviewStep
        result={result}
        errorText={errorText}
        onBack={() => showStep({ ...state, step: 'columns' })}
        onPickFile={pickFile}
        onConfirm={() => sendFile('done', file, choices)}
      />
    );
  }

  return (
    <Screen title={t('ledgerImport.title')} leading="close">
      {state.step !== 'done' && <StepIndicator step={state.step} />}
      {picker.notice && <View style={styles.notice}>{picker.notice}</View>}
      {upload && <UploadProgress upload={upload} onCancel={cancelPreview} />}
      {/* The step stays mounted, so that a failed upload loses none of its choices. */}
      <View style={upload ? styles.hidden : styles.step}>{renderStep()}</View>
    </Screen>
  );
}

function DoneStep({ result }: { result: ImportResult }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { importedCount, totalAmount, duplicateCount } = result;
  return (
    <StepLayout
      errorText={null}
      buttons={
        <Button grow label={t('common.done')} onPress={navigation.goBack} />
      }
    >
      <StateMessage
        icon={icons.CircleCheck}
        tone="success"
        title={
          importedCount
            ? t('ledgerImport.done.title', { count: importedCount })
            : t('ledgerImport.review.nothingNew')
        }
        message={
          importedCount
            ? t('ledgerImport.done.message', { amount: totalAmount })
            : t('ledgerImport.review.allKnown', { count: duplicateCount })
        }
        action={{
          variant: 'tinted',
          label: t('ledgerImport.history.title'),
          onPress: () =>
            navigation.dispatch(StackActions.replace('ImportHistory')),
        }}
      />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md },
  step: { flex: 1 },
  hidden: { display: 'none' },
});
