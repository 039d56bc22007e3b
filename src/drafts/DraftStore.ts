import { v4 as generateId } from 'uuid';

import type { PostRead } from '../api/schema';
import type { EncryptedStore } from '../offline/EncryptedStore';
import { getCurrentInstant } from '../utils/dates';
import {
  getBase,
  getContent,
  type Draft,
  type PostContent,
  type StoredDraft,
} from './draft';

const INITIAL_STATE = { loadCount: 0, refusal: null, hasStorageFailure: false };

/**
 * The drafts that were opened or are unsynced. Only unsynced ones are written to `storage`, and a
 * method that returns a promise resolves once that write has ended.
 */
export class DraftStore {
  // Null until `load` has read the storage.
  private drafts: Draft[] | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly storage: EncryptedStore) {}

  readonly subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly getDrafts = () => this.drafts;

  /** Finds a draft by its own id or by its post's. */
  findDraft(id: string): Draft | undefined {
    return this.drafts?.find(draft => draft.id === id || draft.postId === id);
  }

  async load(): Promise<void> {
    let storedDrafts: StoredDraft[] = [];
    try {
      storedDrafts = await this.storage.getAll<StoredDraft>();
    } finally {
      this.setDrafts(
        storedDrafts.map(draft => ({ ...draft, ...INITIAL_STATE })),
      );
    }
  }

  /** Starts a draft that is neither stored nor sent until it is edited. */
  startDraft(id: string, content: PostContent): void {
    this.putDraft({
      ...INITIAL_STATE,
      id,
      postId: id,
      baseVersion: null,
      isPublished: false,
      content,
      sentContent: null,
      status: 'synced',
      editedAt: getCurrentInstant().toISOString(),
    });
  }

  editDraft(id: string, content: PostContent): Promise<void> {
    return this.updateDraft(id, {
      content,
      status:
        this.findDraft(id)?.status === 'conflict' ? 'conflict' : 'pending',
      refusal: null,
      editedAt: getCurrentInstant().toISOString(),
    });
  }

  /** Takes over a newer version from the server, unless that would lose unsynced changes. */
  receivePost(post: PostRead): void {
    const draft = this.findDraft(post.id);
    const isOutdated =
      draft?.status === 'synced' && (draft.baseVersion ?? 0) < post.version;
    if (!draft || isOutdated) {
      this.replaceWithPost(post);
    }
  }

  /** Discards the phone's text in favour of `post`. */
  replaceWithPost(post: PostRead): Promise<void> {
    const draft = this.findDraft(post.id);
    return this.saveDraft({
      ...INITIAL_STATE,
      ...getBase(post),
      id: draft?.id ?? post.id,
      content: getContent(post),
      status: 'synced',
      editedAt: post.updatedAt,
      loadCount: draft ? draft.loadCount + 1 : 0,
    });
  }

  /** Makes the phone's text the successor of `post`. */
  rebaseOnPost(post: PostRead): Promise<void> {
    return this.updateDraft(post.id, { ...getBase(post), status: 'pending' });
  }

  /** Makes the phone's text a new post, in one write. */
  detachFromPost(id: string): Promise<void> {
    return this.updateDraft(id, {
      postId: generateId(),
      baseVersion: null,
      isPublished: false,
      sentContent: null,
      status: 'pending',
    });
  }

  /** Keeps the phone's text as a separate draft, and `post` as it is. */
  async keepBoth(draft: Draft, post: PostRead): Promise<void> {
    const copyId = generateId();
    this.startDraft(copyId, draft.content);
    await this.editDraft(copyId, draft.content);
    await this.replaceWithPost(post);
  }

  async updateDraft(id: string, changes: Partial<Draft>): Promise<void> {
    const draft = this.findDraft(id);
    if (draft) {
      await this.saveDraft({ ...draft, ...changes });
    }
  }

  async removeDraft(id: string): Promise<void> {
    await this.storage.remove(id);
    this.setDrafts(this.getOtherDrafts(id));
  }

  private async saveDraft(draft: Draft): Promise<void> {
    this.putDraft(draft);
    const write =
      draft.status === 'synced'
        ? this.storage.remove(draft.id)
        : this.storage.set(draft.id, { ...draft, ...INITIAL_STATE });
    const hasStorageFailure = await write.then(
      () => false,
      () => true,
    );
    const latestDraft = this.findDraft(draft.id);
    if (latestDraft && latestDraft.hasStorageFailure !== hasStorageFailure) {
      this.putDraft({ ...latestDraft, hasStorageFailure });
    }
  }

  private putDraft(draft: Draft): void {
    this.setDrafts([draft, ...this.getOtherDrafts(draft.id)]);
  }

  private getOtherDrafts(id: string): Draft[] {
    return this.drafts?.filter(draft => draft.id !== id) ?? [];
  }

  private setDrafts(drafts: Draft[]): void {
    this.drafts = drafts;
    this.listeners.forEach(listener => listener());
  }
}
