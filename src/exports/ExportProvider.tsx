import {
  onlineManager,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { createContext, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useAdapters } from '../adapters/context';
import type { Page } from '../api/hooks';
import {
  Button,
  Sheet,
  showErrorToast,
  showToast,
  Text,
  useConfirm,
} from '../components/ui';
import { useColors } from '../constants/theme';
import { useRequiredContext } from '../utils/useRequiredContext';
import {
  LedgerChangedError,
  writeExport,
  type ExportSpec,
} from './writeExport';

type StartExport = <Row>(spec: ExportSpec<Row>) => Promise<void>;
type RunningExport = { rowCount: number; controller: AbortController };

const ExportContext = createContext<StartExport | null>(null);

/** Returns the function that writes a file, shows its progress and opens the share sheet. */
export function useExport(): StartExport {
  return useRequiredContext(ExportContext, 'ExportProvider');
}

export function ExportProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const colors = useColors();
  const { files } = useAdapters();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const [running, setRunning] = useState<RunningExport | null>(null);

  /** Returns `spec` over the cached rows, or null if there are none or the user declines. */
  async function resolveOfflineSpec<Row>(
    spec: ExportSpec<Row>,
  ): Promise<ExportSpec<Row> | null> {
    if (Array.isArray(spec.rows)) {
      return { ...spec, reconciliation: undefined };
    }
    const pages = queryClient.getQueryData<InfiniteData<Page<Row>>>(
      spec.rows.key,
    )?.pages;
    if (!pages) {
      showToast(t('common.export.nothingCached'), { isError: true });
      return null;
    }
    const rows = pages.flatMap(page => page.items);
    const cachedSpec = { ...spec, rows, reconciliation: undefined };
    if (!pages.at(-1)?.nextCursor) {
      return cachedSpec;
    }
    const isConfirmed = await confirm({
      title: t('common.export.partialTitle'),
      message: t('common.export.partialMessage', { count: rows.length }),
      confirmLabel: t('common.export.partialConfirm'),
      worksOffline: true,
    });
    return isConfirmed
      ? { ...cachedSpec, fileName: `${spec.fileName}-partial` }
      : null;
  }

  const startExport: StartExport = async requestedSpec => {
    const spec = onlineManager.isOnline()
      ? requestedSpec
      : await resolveOfflineSpec(requestedSpec);
    if (!spec) {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    setRunning({ rowCount: 0, controller });
    try {
      const onProgress = (rowCount: number) =>
        setRunning({ rowCount, controller });
      const writer = await writeExport(files, spec, {
        signal,
        onProgress,
      }).finally(() => setRunning(null));
      if (!signal.aborted) {
        await writer.share();
      }
    } catch (error) {
      if (error instanceof LedgerChangedError) {
        showToast(t('common.export.ledgerChanged'), { isError: true });
      } else if (!signal.aborted) {
        showErrorToast(error);
      }
    }
  };

  const cancelExport = () => running?.controller.abort();
  return (
    <ExportContext value={startExport}>
      {children}
      <Sheet
        title={t('common.export.preparing')}
        isVisible={running !== null}
        onClose={cancelExport}
      >
        <ActivityIndicator color={colors.primaryText} size="large" />
        <Text align="center" color="textBody" aria-live="polite">
          {t('common.export.rowCount', { count: running?.rowCount ?? 0 })}
        </Text>
        <Button
          label={t('common.cancel')}
          variant="neutral"
          onPress={cancelExport}
        />
      </Sheet>
    </ExportContext>
  );
}
