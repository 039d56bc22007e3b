import { useMutation } from '@tanstack/react-query';
import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '../../adapters/context';
import type { LocalFile } from '../../adapters/types';
import { createStyles } from '../../constants/theme';
import { useIsOnline } from '../../offline/connectivity';
import { BottomBar, icons, QueryView, StateMessage } from '../ui';
import { DocumentButtons } from './DocumentButtons';
import { useDownload, type RemoteDocument } from './useDownload';

/** Downloads and shows a PDF above Print, Share and the buttons in `children`. */
export function PdfPreview({
  children,
  ...document
}: PropsWithChildren<RemoteDocument>) {
  const isOnline = useIsOnline();
  // A mutation, because a query's result would be stored and shown again later.
  const {
    data,
    error,
    mutate: download,
  } = useMutation({ mutationFn: useDownload(document) });

  useEffect(() => {
    if (isOnline) {
      download();
    }
  }, [download, isOnline, document.url, document.fileName]);

  async function refetch() {
    download();
    return { error: null };
  }

  return (
    <QueryView query={{ data, error, isPaused: !isOnline, refetch }}>
      {file => (
        <>
          <PdfPages file={file} />
          <BottomBar>
            <DocumentButtons getFile={async () => file} />
            {children}
          </BottomBar>
        </>
      )}
    </QueryView>
  );
}

function PdfPages({ file }: { file: LocalFile }) {
  const { t } = useTranslation();
  const { PdfView } = useAdapters();
  const [hasFailed, setHasFailed] = useState(false);
  const showFailure = useCallback(() => setHasFailed(true), []);
  return (
    <View style={useStyles().pages}>
      {hasFailed ? (
        <StateMessage
          icon={icons.FileText}
          tone="warning"
          title={t('documents.previewFailed')}
          message={t('documents.previewFailedHint')}
        />
      ) : (
        <PdfView file={file} onError={showFailure} />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  pages: { flex: 1, backgroundColor: colors.surfaceMuted },
}));
