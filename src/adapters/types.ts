import type { ComponentType } from 'react';

import type { MediaAdapters } from './mediaTypes';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Storage extends KeyValueStore {
  getAllKeys(): Promise<string[]>;
}

export interface Cipher {
  generateKey(): string;
  encrypt(key: string, text: string): string;
  /** Throws if `encrypted` was altered or written with another key. */
  decrypt(key: string, encrypted: string): string;
  /** Returns a keyed digest of `text`. */
  hash(key: string, text: string): string;
}

export interface Network {
  /** Reports the current state, then each change. Returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

/** A file in the app's private cache directory. */
export type LocalFile = { path: string; name: string };

export interface Files {
  writeText(name: string, text: string): Promise<LocalFile>;
  appendText(file: LocalFile, text: string): Promise<void>;
  writeBytes(name: string, bytes: Uint8Array): Promise<LocalFile>;
  /** Opens the share sheet. Resolves when the user cancels, too. */
  share(file: LocalFile, mime: string): Promise<void>;
  print(file: LocalFile): Promise<void>;
  eraseAll(): Promise<void>;
}

export type DatePickerProps = {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, without a time zone. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onChange(value: string): void;
  onDismiss(): void;
};

export interface DatePicker {
  /** A dialog opens itself and reports once. An inline picker needs a sheet around it. */
  presentation: 'dialog' | 'inline';
  View: ComponentType<DatePickerProps>;
}

export type PdfViewProps = { file: LocalFile; onError(): void };

export interface Device {
  name: string;
  getNow(): Date;
  /** The phone's language codes, most preferred first. */
  getLanguages(): string[];
  /** Opens a web, `tel:` or `mailto:` address in another app. Rejects if none handles it. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  hideSplash(): void;
}

/** Everything that touches the device. An entry point hands these to `App`. */
export interface Adapters extends MediaAdapters {
  keystore: KeyValueStore;
  storage: Storage;
  cipher: Cipher;
  network: Network;
  files: Files;
  datePicker: DatePicker;
  PdfView: ComponentType<PdfViewProps>;
  device: Device;
}
