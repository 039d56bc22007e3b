import type { ErrorResponse } from './schema';

/** The server's codes, and those for a call that got no answer from a Nyas server. */
export type ErrorCode =
  ErrorResponse['code'] | 'timeout' | 'unreachable' | 'unexpected';

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly status: number | null = null,
    readonly params: ErrorResponse['params'] = {},
  ) {
    super(message);
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: ErrorCode[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the same request may succeed later, and may already have taken effect. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof ApiError && (error.status === null || error.status >= 500)
  );
}

/** Returns the refused fields of a 422, each with its reason. */
export function getFieldErrors(
  error: unknown,
): [field: string, reason: string][] {
  const fields = error instanceof ApiError ? error.params.fields : null;
  return Object.entries(fields ?? {}).map(([field, reason]) => [
    field,
    String(reason),
  ]);
}
