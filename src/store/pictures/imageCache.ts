import { ApiError } from '../../services/api/ApiError';
import type { Picture } from '../../types/session';
import { reportUnexpected, storageFailed } from '../failures';
import { joinOrStart } from '../inFlight';
import type { RootState } from '../state';
import { selectHasUnreadDraft } from '../storage/unreadRecords';
import { idsOf, rowsNotIn } from '../table';
import type { ImageCache, Scope } from '../Workspace';
import { pictureFolder, projectionPictures, sessionIdOf, shotFiles } from './paths';

function hasSession({ drafts, sessions, unreadRecords }: RootState, sessionId: string): boolean {
  return sessionId in drafts || sessionId in sessions || sessionId in unreadRecords;
}

function listReferencedPaths(accountId: string, state: RootState, sessionId: string): string[] {
  const draft = state.drafts[sessionId];
  const session = state.sessions[sessionId]?.session;
  const shotPaths = [
    ...(draft?.shots ?? []).map(({ files }) => files),
    ...(session?.captures ?? []).map(({ id }) => shotFiles(accountId, sessionId, id)),
  ].flatMap(({ photo, thumbnail }) => [photo, thumbnail]);
  const projectionImages = [draft?.generated?.projection, session?.projection].flatMap(
    projection =>
      projection ? Object.values(projectionPictures(accountId, sessionId, projection)) : [],
  );
  return [...shotPaths, ...projectionImages.map(({ file }) => file)];
}

/** Downloads the account's images on demand, and deletes those that no record references. */
export function createImageCache({ accountId, services, api, journal }: Scope): ImageCache {
  const { files } = services;
  const directory = pictureFolder(accountId);
  const reservedPaths = new Set<string>();
  const existingPaths = new Set<string>();
  const pendingDownloads = new Map<string, Promise<void>>();

  function isReferenced(path: string): boolean {
    const state = journal.state();
    const sessionId = sessionIdOf(path);
    // A record that is not loaded may reference any image of its session.
    if (state.sessions[sessionId]?.session === null || sessionId in state.unreadRecords) {
      return true;
    }
    if (reservedPaths.has(path) && hasSession(state, sessionId)) return true;
    // A draft from `reissueDraft` references paths that contain its previous session id.
    return [sessionId, ...Object.keys(state.drafts)].some(id =>
      listReferencedPaths(accountId, state, id).includes(path),
    );
  }

  /** Never rejects: after a failure, `deleteOrphans` retries at the next launch. */
  async function deleteUnreferenced(paths: string[] | Promise<string[]>): Promise<void> {
    try {
      for (const path of await paths) {
        if (isReferenced(path)) continue;
        existingPaths.delete(path);
        await files.remove(path);
      }
    } catch (error) {
      reportUnexpected(services, error);
    }
  }

  async function listStoredPaths(sessionIds: Set<string>): Promise<string[]> {
    const paths = await files.list(directory);
    return paths.filter(path => sessionIds.has(sessionIdOf(path)));
  }

  async function downloadIfMissing({ file: path, url }: Picture): Promise<void> {
    if (await files.exists(path).catch(storageFailed)) {
      existingPaths.add(path);
      return;
    }
    if (url === null) throw new ApiError('file_missing');
    if (!journal.state().sync.online) throw new ApiError('offline');
    await files.makeFolder(directory).catch(storageFailed);
    await api.download(url, path);
    existingPaths.add(path);
    // The session may have been deleted during the download.
    await deleteUnreferenced([path]);
  }

  journal.watch((before, after) => {
    const changedIds = idsOf([
      ...rowsNotIn(before.drafts, after.drafts),
      ...rowsNotIn(before.sessions, after.sessions),
      ...rowsNotIn(before.unreadRecords, after.unreadRecords),
    ]);
    void deleteUnreferenced(changedIds.flatMap(id => listReferencedPaths(accountId, before, id)));
    // Only the directory listing gives the paths of a record that was deleted without being loaded.
    const deletedIds = new Set(changedIds.filter(id => !hasSession(after, id)));
    if (deletedIds.size > 0) void deleteUnreferenced(listStoredPaths(deletedIds));
  });

  return {
    async reservePaths(paths) {
      await files.makeFolder(directory).catch(storageFailed);
      for (const path of paths) reservedPaths.add(path);
    },
    releasePaths(paths) {
      for (const path of paths) reservedPaths.delete(path);
      return deleteUnreferenced(paths);
    },
    hasImage: path => existingPaths.has(path),
    fetchImage: image => joinOrStart(pendingDownloads, image.file, () => downloadIfMissing(image)),
    deleteOrphans() {
      // An unread draft may reference any path, so no file is provably an orphan.
      if (!selectHasUnreadDraft(journal.state())) void deleteUnreferenced(files.list(directory));
    },
  };
}
