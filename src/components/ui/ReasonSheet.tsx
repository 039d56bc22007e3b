import { useState } from 'react';
import { z } from 'zod';

import { getErrorText } from '../../i18n/errorText';
import { buildRequiredText } from '../../utils/validation';
import { Button } from './Button';
import { TextField } from './form/TextField';
import { useZodForm } from './form/useZodForm';
import { Notice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';

type Props = SheetProps & {
  label: string;
  limits: { maxLength: number };
  confirmLabel: string;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit(reason: string): Promise<unknown>;
};

/** Confirms a destructive action that needs a reason. Closing it keeps what was typed. */
export function ReasonSheet({
  label,
  limits,
  confirmLabel,
  onSubmit,
  ...sheetProps
}: Props) {
  const form = useZodForm(z.object({ reason: buildRequiredText(limits) }), {
    reason: '',
  });
  const [errorText, setErrorText] = useState<string | null>(null);

  const submit = form.handleSubmit(async ({ reason }) => {
    setErrorText(null);
    try {
      await onSubmit(reason);
      form.reset();
      sheetProps.onClose();
    } catch (error) {
      setErrorText(getErrorText(error));
    }
  });

  return (
    <Sheet {...sheetProps}>
      <TextField control={form.control} name="reason" label={label} multiline />
      {errorText && <Notice tone="error" message={errorText} />}
      <Button
        label={confirmLabel}
        variant="destructive"
        requiresOnline
        isLoading={form.formState.isSubmitting}
        onPress={() => submit()}
      />
    </Sheet>
  );
}
