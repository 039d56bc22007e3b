import type { PickedFile } from '../adapters/mediaTypes';
import { ApiError } from './errors';
import { getServerUrl, sendRequest } from './http';

export const PDF_MIME = 'application/pdf';
const MAX_FILE_BYTES = 15 * 1024 * 1024;
const MEDIA_MIMES = ['image/jpeg', 'image/jpg', 'image/png', PDF_MIME];
// The timeout covers the whole body: 15 MB at 200 kbit/s.
const UPLOAD_TIMEOUT_MS = 600_000;

export type ImageSize = 'thumbnail' | 'full';

export function getImageUrl(fileKey: string, size: ImageSize): string {
  return getServerUrl(`/media/${fileKey}?size=${size}`);
}

/** Throws the error that the server would answer, before the file is sent. */
export function checkFileSize({ size }: PickedFile): void {
  if (size !== null && size > MAX_FILE_BYTES) {
    const message = `The file has ${size} bytes; the limit is ${MAX_FILE_BYTES}`;
    throw new ApiError('too_large', message, 413);
  }
}

/** Like `checkFileSize`, and also requires a type that `/media` accepts. */
export function checkMediaFile(file: PickedFile): void {
  checkFileSize(file);
  if (file.mime !== null && !MEDIA_MIMES.includes(file.mime)) {
    const message = `The type ${file.mime} is not JPEG, PNG or PDF`;
    throw new ApiError('unsupported_file_type', message, 422);
  }
}

type FormOptions = {
  query?: object;
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
};

/** Posts a body from `filePicker.createFormData`. */
export function postFormData<T>(
  url: string,
  formData: FormData,
  { query, signal, onProgress }: FormOptions = {},
): Promise<T> {
  return sendRequest<T>({
    method: 'post',
    url,
    params: query,
    data: formData,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: event => onProgress?.(event.progress ?? 0),
  });
}
