import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';

import { ApiError } from './errors';
import type { ErrorResponse } from './schema';

export const REQUEST_TIMEOUT_MS = 15_000;
const GATEWAY_STATUSES = [502, 503, 504];

export type Connection = {
  serverAddress: string;
  token: string | null;
  /** Called after each request, with null for a success. */
  onResult(error: ApiError | null): void;
};

let connection: Connection = { serverAddress: '', token: null, onResult() {} };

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
  try {
    const response = await axios.request<T>({
      baseURL: connection.serverAddress,
      timeout: REQUEST_TIMEOUT_MS,
      paramsSerializer: { indexes: null },
      ...config,
      headers: { ...getAuthHeaders(), ...config.headers },
    });
    reportResult(null);
    return response.data;
  } catch (error) {
    if (
      !axios.isAxiosError<Partial<ErrorResponse>>(error) ||
      error.code === 'ERR_CANCELED'
    ) {
      throw error;
    }
    const apiError = convertError(error);
    reportResult(apiError);
    throw apiError;
  }
}

function convertError({
  code,
  message,
  response,
}: AxiosError<Partial<ErrorResponse>>): ApiError {
  if (!response) {
    const isTimeout = code === 'ECONNABORTED' || code === 'ETIMEDOUT';
    return new ApiError(isTimeout ? 'timeout' : 'unreachable', message);
  }
  const { status, data } = response;
  if (data?.code) {
    return new ApiError(
      data.code,
      data.message ?? message,
      status,
      data.params,
    );
  }
  // The body is not the API's JSON: it comes from a proxy, or was requested as bytes.
  const codesByStatus = {
    401: 'unauthenticated',
    403: 'forbidden',
    404: 'not_found',
    413: 'too_large',
  } as const;
  const fallbackCode = GATEWAY_STATUSES.includes(status)
    ? 'unreachable'
    : 'unexpected';
  const entry = Object.entries(codesByStatus).find(
    ([key]) => Number(key) === status,
  );
  return new ApiError(entry?.[1] ?? fallbackCode, message, status);
}
