import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import {
  useFormState,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { v4 as generateId } from 'uuid';

import { getFieldErrors, isTransientError } from '../../../api/errors';
import { getErrorText } from '../../../i18n/errorText';
import { useConfirm } from '../ConfirmProvider';

export type SubmitAction<Output, Result> = {
  label: string;
  /**
   * Saves the form. `id` is for a create: it stays the same until a save succeeds, so a retry
   * leaves one record. Resolving to null means that the user backed out, and the form stays.
   */
  save(values: Output, id: string): Promise<Result | null>;
  /** Runs after a successful save. The default goes back. */
  onSaved?(result: Result): void;
};

type Failure = { label: string; text: string; canRetry: boolean };

/** Submits a form once at a time, shows refusals at their fields, and guards unsaved changes. */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { isDirty } = useFormState({ control: form.control });
  const [runningLabel, setRunningLabel] = useState<string | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const createId = useRef<string | null>(null);
  const isRunning = useRef(false);
  const isSaved = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isSaved.current ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
        worksOffline: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  // Each field shows its own error, so the general notice is removed at the next edit.
  const hasInputFailure = failure?.text === t('errors.invalid_input');
  useEffect(() => {
    if (hasInputFailure) {
      return form.watch(() => setFailure(null)).unsubscribe;
    }
  }, [form, hasInputFailure]);

  function showFailure(label: string, text: string, canRetry = false) {
    setFailure({ label, text, canRetry });
    AccessibilityInfo.announceForAccessibility(text);
  }

  function showFieldErrors(error: unknown) {
    const isFormField = (name: string): name is Path<Input> =>
      name.replace(/\..*/, '') in form.getValues();
    getFieldErrors(error).forEach(([name, reason], index) => {
      if (isFormField(name)) {
        form.setError(name, { message: reason }, { shouldFocus: index === 0 });
      }
    });
  }

  async function saveValues<Result>(
    action: SubmitAction<Output, Result>,
    values: Output,
  ) {
    try {
      createId.current ??= generateId();
      const result = await action.save(values, createId.current);
      if (result === null) {
        return;
      }
      createId.current = null;
      // The user may have left during a slow save; going back then would close another screen.
      if (navigation.isFocused()) {
        isSaved.current = true;
        (action.onSaved ?? (() => navigation.goBack()))(result);
        isSaved.current = false;
      }
    } catch (error) {
      showFieldErrors(error);
      showFailure(action.label, getErrorText(error), isTransientError(error));
    }
  }

  async function submit<Result>(action: SubmitAction<Output, Result>) {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setRunningLabel(action.label);
    setFailure(null);
    await form.handleSubmit(
      values => saveValues(action, values),
      () => showFailure(action.label, t('errors.invalid_input')),
    )();
    isRunning.current = false;
    setRunningLabel(null);
  }

  return { submit, runningLabel, failure };
}
