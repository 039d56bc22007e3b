import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getFieldErrors, isTransientError } from '../../api/errors';
import { getErrorText, getFieldErrorText } from '../../i18n/errorText';
import { Button, Notice } from '../ui';

type Submission = {
  isRunning: boolean;
  error: unknown;
  run(step: () => Promise<unknown>): Promise<void>;
};

/** Tracks the request of one sign-in step. */
export function useSubmission(): Submission {
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>(null);
  async function run(step: () => Promise<unknown>) {
    if (isRunning) {
      return;
    }
    setIsRunning(true);
    setError(null);
    await step().catch(setError);
    setIsRunning(false);
  }
  return { isRunning, error, run };
}

type Props = {
  label: string;
  submission: Submission;
  disabled?: boolean;
  onPress(): void;
};

/** A step's button, under the reason for which its last attempt failed. */
export function SubmitSection({
  label,
  submission: { error, isRunning },
  ...buttonProps
}: Props) {
  const { t } = useTranslation();
  const [fieldError] = getFieldErrors(error);
  return (
    <>
      {error !== null && (
        <Notice
          tone="error"
          message={
            fieldError ? getFieldErrorText(fieldError[1]) : getErrorText(error)
          }
        />
      )}
      <Button
        label={isTransientError(error) ? t('common.tryAgain') : label}
        isLoading={isRunning}
        {...buttonProps}
      />
    </>
  );
}
