import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../adapters/context';
import type {
  DocumentKind,
  PickedFile,
  PickFailure,
  PickResult,
} from '../../adapters/mediaTypes';
import { Button, Notice, Row } from '../ui';

/** Opens the device's pickers. Render `notice`, which explains a denied permission or a failure. */
export function useFilePicker(onPicked: (files: PickedFile[]) => void) {
  const { filePicker } = useAdapters();
  const [failure, setFailure] = useState<PickFailure | null>(null);

  async function handleResult(pendingResult: Promise<PickResult>) {
    setFailure(null);
    const result = await pendingResult;
    if (result.status === 'picked') {
      onPicked(result.files);
    } else if (result.status !== 'cancelled') {
      setFailure(result.status);
    }
  }

  return {
    pickImages: (maxCount = 1) => handleResult(filePicker.pickImages(maxCount)),
    takePhoto: () => handleResult(filePicker.takePhoto()),
    pickDocument: (kind: DocumentKind) =>
      handleResult(filePicker.pickDocument(kind)),
    notice: failure && (
      <PickerNotice failure={failure} onDismiss={() => setFailure(null)} />
    ),
  };
}

function PickerNotice({
  failure,
  onDismiss,
}: {
  failure: PickFailure;
  onDismiss(): void;
}) {
  const { t } = useTranslation();
  const { device } = useAdapters();
  return (
    <Notice tone="warning" message={t(`media.pickFailures.${failure}`)}>
      <Row gap="lg" wrap>
        {failure === 'denied' && (
          <Button
            variant="link"
            label={t('media.openSettings')}
            onPress={() => device.openSettings()}
          />
        )}
        <Button variant="link" label={t('media.dismiss')} onPress={onDismiss} />
      </Row>
    </Notice>
  );
}
