/** Whether a reply may still speak for a record. */
export type IsFresh = (id: string) => boolean;

/** Replies arrive in any order. This keeps a slow one from overwriting what was learnt since. */
export interface Freshness {
  /** Call it just before asking, and test each record of the reply with what it gives. */
  asking(): IsFresh;
  learnt(id: string): void;
  /** Ids are never used again, so no reply about this one will ever be fresh. */
  deleted(id: string): void;
  isDeleted(id: string): boolean;
}

export function trackFreshness(): Freshness {
  const learntAt = new Map<string, number>();
  let clock = 0;
  const isDeleted = (id: string): boolean => learntAt.get(id) === Infinity;
  return {
    asking() {
      const askedAt = clock;
      return id => (learntAt.get(id) ?? 0) <= askedAt;
    },
    learnt(id) {
      clock += 1;
      if (!isDeleted(id)) learntAt.set(id, clock);
    },
    deleted: id => void learntAt.set(id, Infinity),
    isDeleted,
  };
}
