import type { AccountApi } from '../services/api/ApiClient';
import type { Services } from '../services/Services';
import type { Picture } from '../types/session';
import type { Plan } from './plan';
import type { RootState } from './state';
import type { Freshness } from './sync/freshness';

/** The only way in which an account's records change. Once closed, it rejects with `cancelled`. */
export interface Journal {
  state(): RootState;
  /** For the user's work: stores the change and then applies it, or does neither. */
  commit(plan: Plan): Promise<void>;
  /** For what is true whether or not it can be stored. A failed write is made up by the next. */
  absorb(plan: Plan): Promise<void>;
  /** Applies what `read` finds in storage, with no write in between. */
  recall(read: () => Promise<Plan>): Promise<void>;
  watch(listener: (before: RootState, after: RootState) => void): void;
  isOpen(): boolean;
  /** Resolves when the last write has ended. */
  close(): Promise<void>;
}

export interface ImageCache {
  /** Protects `paths` from deletion until `releasePaths`, although no record references them. */
  reservePaths(paths: string[]): Promise<void>;
  /** Ends the reservation, and deletes those of `paths` that no record references. */
  releasePaths(paths: string[]): Promise<void>;
  /** Whether `fetchImage` has found or downloaded `path` during this launch. */
  hasImage(path: string): boolean;
  /** Downloads `image.url` unless `image.file` exists. */
  fetchImage(image: Picture): Promise<void>;
  /** Deletes every image that no record references. */
  deleteOrphans(): void;
}

export interface Feed {
  /** Nothing is asked of the server before this, or a change made meanwhile would be missed. */
  started(): Promise<void>;
  /** Takes in what other devices did. It never rejects, and tries again by itself. */
  pull(): Promise<void>;
  stop(): void;
}

export interface Outbox {
  /** Ends every backoff. */
  sendAll(): void;
  /** Resolves once the server has the patient's create and edits; rejects if sending fails. */
  sendPatient(patientId: string): Promise<void>;
  stop(): void;
}

/** What is bound to one signed-in practitioner. Work that outlives it can change nothing. */
export interface Scope {
  accountId: string;
  services: Services;
  api: AccountApi;
  journal: Journal;
  freshness: Freshness;
}

export interface Workspace extends Scope {
  imageCache: ImageCache;
  feed: Feed;
  outbox: Outbox;
  /** The generations in flight, by request id. */
  generations: Map<string, Promise<void>>;
}
