import { onlineManager, type QueryClient } from '@tanstack/react-query';

import { api } from '../api/client';
import { ApiError, hasErrorCode, isTransientError } from '../api/errors';
import { refreshPosts } from '../api/posts';
import type { PostRead } from '../api/schema';
import {
  getBase,
  isLocalOnly,
  isSameContent,
  type Draft,
  type PostContent,
} from './draft';
import type { DraftStore } from './DraftStore';

const TYPING_PAUSE_MS = 1500;
const RETRY_DELAY_MS = 15_000;

/** Sends drafts to the server. Its operations run one at a time, in call order. */
export class DraftSync {
  private lastOperation: Promise<unknown> = Promise.resolve();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isRunning = false;

  constructor(
    private readonly store: DraftStore,
    private readonly queryClient: QueryClient,
  ) {}

  /** Syncs after each change and on reconnecting, until the returned function is called. */
  start(): () => void {
    this.isRunning = true;
    const unsubscribeStore = this.store.subscribe(() =>
      this.scheduleSync(TYPING_PAUSE_MS),
    );
    const unsubscribeOnline = onlineManager.subscribe(() =>
      this.scheduleSync(0),
    );
    return () => {
      this.isRunning = false;
      clearTimeout(this.timer);
      unsubscribeStore();
      unsubscribeOnline();
    };
  }

  /** Sends a draft now. For a published post, this publishes its changes. */
  saveDraft(id: string): Promise<void> {
    return this.enqueue(() => this.sendChanges(id));
  }

  /** Publishes the phone's text, of a draft or of a published post. */
  publishDraft(id: string): Promise<void> {
    return this.enqueue(async () => {
      const { postId } = this.getDraft(id);
      await this.sendChanges(id);
      // If the post was deleted meanwhile, `postId` is not found and the new draft stays private.
      const version = this.getDraft(id).baseVersion ?? 1;
      await this.acceptStatusChange(
        await api.post('/posts/{id}/publish', {
          path: { id: postId },
          body: { version },
        }),
      );
    });
  }

  unpublishPost(id: string): Promise<void> {
    return this.enqueue(async () => {
      const path = { id: this.getDraft(id).postId };
      await this.acceptStatusChange(
        await api.post('/posts/{id}/unpublish', { path }),
      );
    });
  }

  deletePost(id: string): Promise<void> {
    return this.enqueue(async () => {
      const draft = this.getDraft(id);
      if (!isLocalOnly(draft)) {
        await api
          .delete('/posts/{id}', { path: { id: draft.postId } })
          .catch(error => {
            if (!hasErrorCode(error, 'not_found')) {
              throw error;
            }
          });
      }
      await this.store.removeDraft(draft.id);
      refreshPosts(this.queryClient);
    });
  }

  private scheduleSync(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.isRunning && this.store.getDrafts()?.some(isAwaitingSync)) {
      this.timer = setTimeout(() => this.syncDrafts(), delayMs);
    }
  }

  private async syncDrafts(): Promise<void> {
    for (const { id } of this.store.getDrafts() ?? []) {
      try {
        await this.enqueue(async () => {
          const draft = this.store.findDraft(id);
          if (draft && isAwaitingSync(draft) && onlineManager.isOnline()) {
            await this.sendChanges(id);
          }
        });
      } catch (error) {
        // Any other failure is now the state of its draft.
        if (isTransientError(error)) {
          this.scheduleSync(RETRY_DELAY_MS);
        }
      }
    }
  }

  private async sendChanges(id: string): Promise<void> {
    // Newer text must wait for the answer to the last request. If that request was saved, the
    // newer text would conflict with the user's own version.
    const { sentContent, isPublished: wasPublished } = this.getDraft(id);
    if (sentContent) {
      await this.sendContent(id, sentContent);
    }
    const { status, content, isPublished } = this.getDraft(id);
    const wasPublishedMeanwhile = isPublished && !wasPublished;
    if (status !== 'synced' && !wasPublishedMeanwhile) {
      await this.sendContent(id, content);
    }
  }

  private async sendContent(id: string, content: PostContent): Promise<void> {
    await this.store.updateDraft(id, { sentContent: content });
    const draft = this.getDraft(id);
    let post: PostRead;
    try {
      post = await requestSave(draft, content);
    } catch (error) {
      if (hasErrorCode(error, 'not_found') && draft.baseVersion !== null) {
        await this.store.detachFromPost(this.getDraft(id).id);
        return this.sendContent(id, content);
      }
      await this.recordFailure(id, content, error);
      throw error;
    }
    const isCurrent = isSameContent(this.getDraft(id).content, content);
    await this.store.updateDraft(id, {
      ...getBase(post),
      // A replayed create returns the latest version, which may be someone else's.
      ...(draft.baseVersion === null && { baseVersion: 1, isPublished: false }),
      status: isCurrent ? 'synced' : 'pending',
    });
    refreshPosts(this.queryClient, post);
  }

  private async recordFailure(
    id: string,
    content: PostContent,
    error: unknown,
  ): Promise<void> {
    const isCurrent = isSameContent(this.getDraft(id).content, content);
    if (!(error instanceof ApiError) || isTransientError(error)) {
      return;
    }
    switch (error.code) {
      case 'post_version_conflict':
        refreshPosts(this.queryClient);
        return this.store.updateDraft(id, {
          status: 'conflict',
          sentContent: null,
        });
      case 'not_found':
        // The create had been saved without an answer, and its post was deleted since.
        return this.store.detachFromPost(id);
      case 'invalid_input':
      case 'too_large':
        return this.store.updateDraft(id, {
          refusal: isCurrent ? error : null,
          sentContent: null,
        });
      default:
        return this.store.updateDraft(id, { refusal: error });
    }
  }

  private async acceptStatusChange(post: PostRead): Promise<void> {
    const { status, baseVersion } = this.getDraft(post.id);
    if (status === 'synced') {
      await this.store.replaceWithPost(post);
    } else if (post.version === (baseVersion ?? 0) + 1) {
      await this.store.rebaseOnPost(post);
    } else {
      await this.store.updateDraft(post.id, { status: 'conflict' });
    }
    refreshPosts(this.queryClient, post);
  }

  // After sign-out, no step may store a draft again or send one as the next account.
  private getDraft(id: string): Draft {
    const draft = this.store.findDraft(id);
    if (!this.isRunning || !draft) {
      throw new Error(`Draft ${id} was deleted, or its session has ended`);
    }
    return draft;
  }

  private enqueue(operation: () => Promise<void>): Promise<void> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }
}

function isAwaitingSync({ status, isPublished, refusal }: Draft): boolean {
  return status === 'pending' && !isPublished && refusal === null;
}

function requestSave({ postId, baseVersion }: Draft, content: PostContent) {
  return baseVersion === null
    ? api.post('/posts', { body: { ...content, id: postId } })
    : api.patch('/posts/{id}', {
        path: { id: postId },
        body: { ...content, version: baseVersion },
      });
}
