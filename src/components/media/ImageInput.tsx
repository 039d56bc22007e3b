import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import { PDF_MIME } from '../../api/media';
import type { UploadRead } from '../../api/schema';
import { createStyles, radius, spacing } from '../../constants/theme';
import { Button, Field, icons, IconTile, Row, Text, Touchable } from '../ui';
import { MediaImage } from './MediaImage';
import { PdfPlaceholder } from './PdfPlaceholder';
import { useSingleUpload } from './useSingleUpload';

export type ImageInputProps = {
  label: string;
  hint?: string;
  error?: FieldError;
  /** "wide" for a cover, "round" for a portrait, "page" for a scan, which may be a PDF. */
  shape?: 'wide' | 'round' | 'page';
  fileKey: string | null;
  isPdf?: boolean;
  /** Receives a finished upload, or null when the user removes the file. */
  onChange(stored: UploadRead | null): void;
  onUploadStart?(): void;
  onUploadCancel?(): void;
};

/** Picks, uploads and previews one file. In a `FormLayout`, use `ImageField`. */
export function ImageInput({
  label,
  hint,
  error,
  shape = 'wide',
  fileKey,
  isPdf,
  onChange,
  onUploadStart,
  onUploadCancel,
}: ImageInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isScan = shape === 'page';
  const { upload, chooseFile, status } = useSingleUpload({
    title: label,
    acceptsPdf: isScan,
    onStored: onChange,
    onStart: onUploadStart,
    onCancel: onUploadCancel,
  });

  function renderPreview() {
    const style = [styles.preview, styles[shape]];
    const resizeMode = isScan ? 'contain' : 'cover';
    if (upload ? upload.file.mime === PDF_MIME : isPdf) {
      return <PdfPlaceholder style={style} />;
    }
    if (upload) {
      const source = { uri: upload.file.uri };
      return <Image source={source} resizeMode={resizeMode} style={style} />;
    }
    return (
      <MediaImage
        fileKey={fileKey}
        size={shape === 'wide' ? 'full' : 'thumbnail'}
        resizeMode={resizeMode}
        label={label}
        style={style}
      />
    );
  }

  return (
    <Field label={label} hint={hint} error={error}>
      {upload || fileKey ? (
        renderPreview()
      ) : (
        <Touchable
          aria-label={t('media.addField', { label })}
          requiresOnline
          style={[styles.dropZone, error && styles.invalid]}
          onPress={chooseFile}
        >
          <IconTile icon={isScan ? icons.FileUp : icons.ImagePlus} isRound />
          <Text variant="small" weight="semibold" color="primaryText">
            {t(isScan ? 'media.addScan' : 'media.addImage')}
          </Text>
        </Touchable>
      )}
      {fileKey && !upload ? (
        <Row gap="xl" justify="center" wrap>
          <Button
            variant="link"
            icon={icons.RefreshCw}
            label={t('media.replace')}
            aria-label={t('media.replaceField', { label })}
            requiresOnline
            onPress={chooseFile}
          />
          <Button
            variant="link"
            icon={icons.Trash2}
            label={t('media.remove')}
            aria-label={t('media.removeField', { label })}
            onPress={() => onChange(null)}
          />
        </Row>
      ) : null}
      {status}
    </Field>
  );
}

const useStyles = createStyles(colors => ({
  preview: { borderRadius: radius.card, backgroundColor: colors.surfaceMuted },
  wide: { width: '100%', aspectRatio: 16 / 9 },
  page: { width: '100%', height: 200 },
  round: {
    width: 128,
    height: 128,
    alignSelf: 'center',
    borderRadius: radius.pill,
  },
  dropZone: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.card,
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
  invalid: { borderColor: colors.errorText },
}));
