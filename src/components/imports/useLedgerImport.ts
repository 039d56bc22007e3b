import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';

import type { PickedFile } from '../../adapters/mediaTypes';
import { useImportLedger, type ImportChoices } from '../../api/imports';
import type { ImportResult } from '../../api/schema';
import { showErrorToast, showToast } from '../ui';

/** A file, the choices with which the server read it, and the result. */
type Reading = {
  file: PickedFile;
  choices: ImportChoices;
  result: ImportResult;
};

export type ImportState =
  { step: 'file' } | ({ step: 'columns' | 'review' | 'done' } & Reading);

export type Upload = { fileName: string; fraction: number; isDryRun: boolean };

/** The steps of an import. The server keeps nothing between them, so each one sends the file. */
export function useLedgerImport() {
  const navigation = useNavigation();
  const importLedger = useImportLedger();
  const [state, setState] = useState<ImportState>({ step: 'file' });
  const [upload, setUpload] = useState<Upload | null>(null);
  const [error, setError] = useState<unknown>(null);
  const previewController = useRef<AbortController | null>(null);
  const cancelPreview = () => previewController.current?.abort();
  useEffect(() => cancelPreview, []);

  async function sendFile(
    step: 'columns' | 'review' | 'done',
    file: PickedFile,
    choices: ImportChoices,
  ) {
    const isDryRun = step !== 'done';
    const controller = new AbortController();
    // Aborting a real import would not stop the server, so only a dry run can be cancelled.
    previewController.current = isDryRun ? controller : null;
    const onProgress = (fraction: number) =>
      setUpload({ fileName: file.name, fraction, isDryRun });
    setError(null);
    // An import goes on after the user closes the screen, and then reports in a toast.
    const needsToast = () => !isDryRun && !navigation.isFocused();
    onProgress(0);
    try {
      const result = await importLedger({
        file,
        choices,
        isDryRun,
        onProgress,
        signal: controller.signal,
      });
      // The ledger can gain a conflict between the preview and the import.
      const isRefused = !isDryRun && result.errorCount > 0;
      setState({ step: isRefused ? 'review' : step, file, choices, result });
      if (needsToast()) {
        showToast(
          t('ledgerImport.done.title', { count: result.importedCount }),
          { isError: isRefused },
        );
      }
    } catch (failure) {
      if (needsToast()) {
        showErrorToast(failure);
      }
      setError(controller.signal.aborted ? null : failure);
    }
    setUpload(null);
  }

  function showStep(newState: ImportState) {
    setError(null);
    setState(newState);
  }

  return { state, upload, error, sendFile, showStep, cancelPreview };
}
