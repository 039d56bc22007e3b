import { useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '../adapters/context';
import type { PickedFile } from '../adapters/mediaTypes';
import { api } from './client';
import { useApiMutation, usePagedQuery } from './hooks';
import { checkFileSize, postFormData } from './media';
import { invalidateResources } from './queryClient';
import type { ImportResult, LedgerField, PaymentMethod } from './schema';

// Voiding renders again every receipt that was issued for the import.
const VOID_TIMEOUT_MS = 600_000;

export type ImportChoices = {
  columnMapping?: Partial<Record<LedgerField, number>>;
  sheetName?: string;
  defaultMethod?: PaymentMethod;
};

type ImportRequest = {
  file: PickedFile;
  choices: ImportChoices;
  isDryRun: boolean;
  signal: AbortSignal;
  onProgress(fraction: number): void;
};

export function useImportLedger() {
  const { filePicker } = useAdapters();
  const queryClient = useQueryClient();
  return async ({ file, choices, isDryRun, ...options }: ImportRequest) => {
    checkFileSize(file);
    const formData = filePicker.createFormData(file);
    const fields = {
      ...choices,
      columnMapping: JSON.stringify(choices.columnMapping),
    };
    for (const [name, value] of Object.entries(fields)) {
      if (value !== undefined) {
        formData.append(name, value);
      }
    }
    const result = await postFormData<ImportResult>(
      '/donations/import',
      formData,
      { ...options, query: { dryRun: isDryRun } },
    );
    if (!isDryRun) {
      invalidateResources(queryClient, ['donation']);
    }
    return result;
  };
}

export const useImports = () =>
  usePagedQuery({
    key: ['import', 'list'],
    changesWith: ['donation'],
    fetchPage: (page, signal) => api.get('/imports', { query: page, signal }),
  });

export const useVoidImport = () =>
  useApiMutation('donation', ({ id, reason }: { id: string; reason: string }) =>
    api.post('/imports/{id}/void', {
      path: { id },
      body: { reason },
      timeout: VOID_TIMEOUT_MS,
    }),
  );
