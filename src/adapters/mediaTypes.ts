import type { ComponentType } from 'react';

export type PickedFile = {
  uri: string;
  name: string;
  /** Null, like `size`, when the file's provider does not report it. */
  mime: string | null;
  size: number | null;
};

export type PickFailure = 'denied' | 'unavailable' | 'failed';

export type PickResult =
  | { status: 'picked'; files: PickedFile[] }
  | { status: 'cancelled' | PickFailure };

/** "scan" is JPEG, PNG or PDF; "spreadsheet" is CSV or XLSX. */
export type DocumentKind = 'scan' | 'spreadsheet';

/** Each method asks for the permission that it needs when it is called. */
export interface FilePicker {
  pickImages(maxCount: number): Promise<PickResult>;
  takePhoto(): Promise<PickResult>;
  pickDocument(kind: DocumentKind): Promise<PickResult>;
  /** Returns a multipart body with `file` as its "file" part. */
  createFormData(file: PickedFile): FormData;
}

export type RemoteImageProps = {
  uri: string;
  headers: Record<string, string>;
  resizeMode: 'cover' | 'contain';
  onLoad(size: { width: number; height: number }): void;
  onError(): void;
};

export interface RemoteImage {
  /** Fills its parent, and caches the image for offline use. */
  View: ComponentType<RemoteImageProps>;
  eraseCache(): Promise<void>;
}

export type VideoPlayerProps = { videoId: string; onError(): void };

export interface MediaAdapters {
  filePicker: FilePicker;
  remoteImage: RemoteImage;
  /** Fills its parent and starts playing. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
