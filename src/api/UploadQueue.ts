import { onlineManager } from '@tanstack/react-query';
import { v4 as generateId } from 'uuid';

import type { FilePicker, PickedFile } from '../adapters/mediaTypes';
import { ApiError } from './errors';
import { checkMediaFile, postFormData } from './media';
import type { UploadRead } from './schema';

/** Uses a stored file. `uploadId` is the same on every retry, so it can be the id of a create. */
export type UploadHandler = (stored: UploadRead, uploadId: string) => unknown;

export type Upload = {
  id: string;
  groupId: string;
  file: PickedFile;
  onStored: UploadHandler;
  status: 'waiting' | 'uploading' | 'failed' | 'done';
  fraction: number;
  error?: unknown;
  /** Set once the server has the file, so that a retry repeats only `onStored`. */
  stored?: UploadRead;
};

/**
 * The session's uploads. A group, such as one album or one field, sends its files one at a time
 * and in order, and never waits for another group. Only the user restarts a failed upload.
 */
export class UploadQueue {
  private uploads: Upload[] = [];
  private readonly listeners = new Set<() => void>();
  private readonly controllers = new Map<string, AbortController>();

  constructor(private readonly filePicker: FilePicker) {}

  getUploads = () => this.uploads;

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  add(groupId: string, files: PickedFile[], onStored: UploadHandler): void {
    const newUploads = files.map((file): Upload => ({
      id: generateId(),
      groupId,
      file,
      onStored,
      status: 'waiting',
      fraction: 0,
    }));
    this.setUploads([...this.uploads, ...newUploads]);
  }

  retry(id: string): void {
    this.updateUpload(id, { status: 'waiting', fraction: 0, error: undefined });
  }

  /** Aborts and forgets the uploads that match. */
  cancel(matches: (upload: Upload) => boolean): void {
    for (const { id } of this.uploads.filter(matches)) {
      this.controllers.get(id)?.abort();
    }
    this.setUploads(this.uploads.filter(upload => !matches(upload)));
  }

  private updateUpload(id: string, changes: Partial<Upload>): void {
    this.setUploads(
      this.uploads.map(upload =>
        upload.id === id ? { ...upload, ...changes } : upload,
      ),
    );
  }

  private setUploads(uploads: Upload[]): void {
    // Finished uploads count towards their group's progress until the whole group has finished.
    const openGroupIds = new Set(
      uploads
        .filter(upload => upload.status !== 'done')
        .map(upload => upload.groupId),
    );
    this.uploads = uploads.filter(upload => openGroupIds.has(upload.groupId));
    this.listeners.forEach(listener => listener());
    this.startNextUpload();
  }

  private startNextUpload(): void {
    const busyGroupIds = this.uploads
      .filter(upload => upload.status === 'uploading')
      .map(upload => upload.groupId);
    const nextUpload = this.uploads.find(
      upload =>
        upload.status === 'waiting' && !busyGroupIds.includes(upload.groupId),
    );
    if (nextUpload) {
      this.runUpload(nextUpload);
    }
  }

  private async runUpload(upload: Upload): Promise<void> {
    const { id } = upload;
    const controller = new AbortController();
    this.controllers.set(id, controller);
    this.updateUpload(id, { status: 'uploading' });
    let outcome: Partial<Upload> = { status: 'done', fraction: 1 };
    try {
      const stored =
        upload.stored ?? (await this.sendFile(upload, controller.signal));
      if (!controller.signal.aborted) {
        this.updateUpload(id, { stored, fraction: 1 });
        await upload.onStored(stored, id);
      }
    } catch (error) {
      outcome = { status: 'failed', error };
    }
    this.controllers.delete(id);
    this.updateUpload(id, outcome);
  }

  private async sendFile({ id, file }: Upload, signal: AbortSignal) {
    checkMediaFile(file);
    if (!onlineManager.isOnline()) {
      throw new ApiError('unreachable', 'The phone is offline');
    }
    const formData = this.filePicker.createFormData(file);
    return postFormData<UploadRead>('/media', formData, {
      signal,
      onProgress: fraction => this.updateUpload(id, { fraction }),
    });
  }
}
