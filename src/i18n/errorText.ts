import { t } from 'i18next';

import { ApiError } from '../api/errors';

/** Returns a failure in the user's words. */
export function getErrorText(error: unknown): string {
  const defaultValue = t('errors.unexpected');
  if (!(error instanceof ApiError)) {
    return defaultValue;
  }
  // `defaultValue` covers a code from a server that is newer than the app.
  const key: string = `errors.${error.code}`;
  const minutes = Math.ceil(Number(error.params.retryAfterSeconds) / 60);
  return t(key, { defaultValue, replace: { ...error.params, minutes } });
}

/**
 * Returns the reason for which a form rule or the server refused a field, in the user's words.
 * `reason` may end in the violated limit, as in "above_maximum:20".
 */
export function getFieldErrorText(reason = 'invalid'): string {
  const [name, limit] = reason.split(':');
  const key: string = `fieldErrors.${name}`;
  return t(key, {
    defaultValue: t('fieldErrors.invalid'),
    replace: { limit: Number(limit) },
  });
}
