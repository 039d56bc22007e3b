import { useRef, useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { z } from 'zod';

import { PDF_MIME } from '../../api/media';
import type { FieldProps } from '../ui';
import { ImageInput, type ImageInputProps } from './ImageInput';

// The field's value during an upload. It makes the form dirty, and stops a save without the file.
const PENDING_VALUE = 'pending';

export const optionalFileKeySchema = z
  .string()
  .nullable()
  .refine(value => value !== PENDING_VALUE, 'upload_pending');

export const fileKeySchema = optionalFileKeySchema.pipe(
  z.string('file_missing'),
);

type Props<Input extends FieldValues, Output> = FieldProps<
  Input,
  Output,
  string | null
> &
  Pick<ImageInputProps, 'shape'> & { initialMime?: string };

/** Edits a file key, whose rule is `fileKeySchema` or `optionalFileKeySchema`. */
export function ImageField<Input extends FieldValues, Output>({
  control,
  name,
  initialMime,
  ...inputProps
}: Props<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [mime, setMime] = useState(initialMime);
  const previousKey = useRef<string | null>(null);
  return (
    <ImageInput
      {...inputProps}
      error={fieldState.error}
      fileKey={field.value === PENDING_VALUE ? null : field.value}
      isPdf={mime === PDF_MIME}
      onUploadStart={() => {
        previousKey.current = field.value;
        field.onChange(PENDING_VALUE);
      }}
      onUploadCancel={() => field.onChange(previousKey.current)}
      onChange={stored => {
        setMime(stored?.mime);
        field.onChange(stored?.fileKey ?? null);
      }}
    />
  );
}
