import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';

import { ApiError, type ErrorCode } from './errors';
import type { ErrorResponse } from './schema';

const REQUEST_TIMEOUT_MS = 15_000;
const PROXY_ERROR_CODES: Record<number, ErrorCode> = {
  413: 'too_large',
  502: 'unreachable',
  503: 'unreachable',
  504: 'timeout',
};

// A download's error arrives as bytes.
type ErrorBody = Partial<ErrorResponse> | ArrayBuffer;

export type Connection = {
  serverAddress: string;
  token: string | null;
  /** Called after each request, with null for a success. */
  onResult(error: ApiError | null): void;
};

const NO_CONNECTION: Connection = {
  serverAddress: '',
  token: null,
  onResult() {},
};

let connection = NO_CONNECTION;

export function clearConnection(): void {
  connection = NO_CONNECTION;
}

export function setConnection(newConnection: Connection): void {
  connection = newConnection;
}

export function getServerUrl(path: string): string {
  return connection.serverAddress + path;
}

export function getAuthHeaders(): Record<string, string> {
  return connection.token
    ? { Authorization: `Bearer ${connection.token}` }
    : {};
}

/** Sends a request and returns its body. A failure other than cancellation is an `ApiError`. */
export async function sendRequest<T>(config: AxiosRequestConfig): Promise<T> {
  const requestConnection = connection;
  const reportResult = (error: ApiError | null) => {
    // A late answer to a previous account must not affect the current one.
    if (requestConnection === connection) {
      connection.onResult(error);
    }
  };
  const { timeout = REQUEST_TIMEOUT_MS } = config;
  const startTime = Date.now();
  try {
    const response = await axios.request<T>({
      baseURL: connection.serverAddress,
      timeout,
      paramsSerializer: { indexes: null },
      ...config,
      headers: { ...getAuthHeaders(), ...config.headers },
    });
    reportResult(null);
    return response.data;
  } catch (error) {
    if (
      !axios.isAxiosError<ErrorBody>(error) ||
      error.code === 'ERR_CANCELED'
    ) {
      throw error;
    }
    // Android reports an expired timeout as a network error, so the elapsed time decides.
    const hasTimedOut = timeout > 0 && Date.now() - startTime >= timeout;
    const apiError = convertError(error, hasTimedOut);
    reportResult(apiError);
    throw apiError;
  }
}

function convertError(
  { code, message, response }: AxiosError<ErrorBody>,
  hasTimedOut: boolean,
): ApiError {
  if (!response) {
    const isTimeout =
      hasTimedOut || code === 'ECONNABORTED' || code === 'ETIMEDOUT';
    return new ApiError(isTimeout ? 'timeout' : 'unreachable', message);
  }
  const { status, data, headers } = response;
  if (String(headers['content-type']).includes('json')) {
    const body: Partial<ErrorResponse> = isBytes(data)
      ? JSON.parse(decodeUtf8(data))
      : data;
    if (body.code) {
      return new ApiError(
        body.code,
        body.message ?? message,
        status,
        body.params,
      );
    }
  }
  // The answer comes from a proxy in front of the server.
  return new ApiError(
    PROXY_ERROR_CODES[status] ?? 'unexpected',
    message,
    status,
  );
}

const isBytes = (body: ErrorBody): body is ArrayBuffer => 'byteLength' in body;

// Hermes has no TextDecoder.
function decodeUtf8(buffer: ArrayBuffer): string {
  const escapes = Array.from(
    new Uint8Array(buffer),
    byte => `%${byte.toString(16).padStart(2, '0')}`,
  );
  return decodeURIComponent(escapes.join(''));
}
