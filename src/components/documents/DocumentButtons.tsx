import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../adapters/context';
import type { LocalFile } from '../../adapters/types';
import { Button, icons, runAction } from '../ui';

/** The Print and Share buttons of a PDF, for a `Row` or a `BottomBar`. */
export function DocumentButtons({
  getFile,
}: {
  getFile(): Promise<LocalFile>;
}) {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const [runningLabel, setRunningLabel] = useState<string | null>(null);

  const getButtonProps = (
    label: string,
    send: (file: LocalFile) => Promise<void>,
  ) =>
    ({
      label,
      variant: 'tinted',
      size: 'small',
      grow: true,
      requiresOnline: true,
      isLoading: runningLabel === label,
      disabled: runningLabel !== null,
      onPress() {
        setRunningLabel(label);
        // The progress covers the download only: a dismissed system sheet may never report back.
        runAction(
          getFile()
            .finally(() => setRunningLabel(null))
            .then(send),
        );
      },
    }) as const;

  return (
    <>
      <Button
        icon={icons.Printer}
        {...getButtonProps(t('documents.print'), file => files.print(file))}
      />
      <Button
        icon={icons.Share2}
        {...getButtonProps(t('documents.share'), file =>
          files.share(file, 'application/pdf'),
        )}
      />
    </>
  );
}
