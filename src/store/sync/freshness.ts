/** True unless a newer state of `id` is known. Once accepted, older reads of `id` are rejected. */
export type AcceptRecord = (id: string) => boolean;

/** Keeps a late response from overwriting a newer state of the same record. */
export interface Freshness {
  /** Call it before sending a read request, and filter the response's records with the result. */
  beginRead(): AcceptRecord;
  markUpdated(id: string): void;
  /** Ids are never reused, so no later response for `id` is accepted. */
  markDeleted(id: string): void;
  isDeleted(id: string): boolean;
}

export function trackFreshness(): Freshness {
  const versionsById = new Map<string, number>();
  let latestVersion = 0;

  function incrementVersion(): number {
    latestVersion += 1;
    return latestVersion;
  }

  function acceptVersion(id: string, version: number): boolean {
    if (version < (versionsById.get(id) ?? 0)) return false;
    versionsById.set(id, version);
    return true;
  }

  return {
    beginRead() {
      const readVersion = incrementVersion();
      return id => acceptVersion(id, readVersion);
    },
    markUpdated: id => acceptVersion(id, incrementVersion()),
    markDeleted: id => acceptVersion(id, Infinity),
    isDeleted: id => versionsById.get(id) === Infinity,
  };
}
