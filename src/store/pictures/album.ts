import { ApiError } from '../../services/api/ApiError';
import { reportUnexpected, storageFailed } from '../failures';
import { joinOrStart } from '../inFlight';
import type { RootState } from '../state';
import { idsOf, rowsNotIn } from '../table';
import type { Album, Scope } from '../Workspace';
import { pictureFolder, projectionPictures, sessionIdOf, shotFiles } from './paths';

const isKnown = ({ drafts, sessions }: RootState, sessionId: string): boolean =>
  sessionId in drafts || sessionId in sessions;

function filesOf(accountId: string, state: RootState, sessionId: string): string[] {
  const draft = state.drafts[sessionId];
  const session = state.sessions[sessionId]?.session;
  const shots = [
    ...(draft?.shots ?? []).map(({ files }) => files),
    ...(session?.captures ?? []).map(({ id }) => shotFiles(accountId, sessionId, id)),
  ];
  const projections = [draft?.generated?.projection, session?.projection].flatMap(projection =>
    projection ? Object.values(projectionPictures(accountId, sessionId, projection)) : [],
  );
  return [...shots.flatMap(Object.values), ...projections.map(({ file }) => file)];
}

/** Keeps an account's picture folder in step with its records. */
export function createAlbum(scope: Scope, unreadDraftIds: string[]): Album {
  const { accountId, services, api, journal } = scope;
  const { files } = services;
  const folder = pictureFolder(accountId);
  const held = new Set<string>();
  const present = new Set<string>();
  const fetching = new Map<string, Promise<void>>();

  function isNeeded(file: string): boolean {
    const state = journal.state();
    const sessionId = sessionIdOf(file);
    // A record that has not been read may name any picture of its session.
    if (state.sessions[sessionId]?.session === null || unreadDraftIds.includes(sessionId))
      return true;
    if (held.has(file) && isKnown(state, sessionId)) return true;
    // A draft that was given a new id still names the photos taken under its old one.
    return [sessionId, ...Object.keys(state.drafts)].some(id =>
      filesOf(accountId, state, id).includes(file),
    );
  }

  /** A failure loses nothing: the sweep at the next launch meets the same files. */
  async function removeUnneeded(candidates: string[] | Promise<string[]>): Promise<void> {
    try {
      for (const file of await candidates) {
        if (isNeeded(file)) continue;
        present.delete(file);
        await files.remove(file);
      }
    } catch (error) {
      reportUnexpected(services, error);
    }
  }

  const sweep = (): void => void removeUnneeded(files.list(folder));

  journal.watch((before, after) => {
    const changed = [
      ...idsOf(rowsNotIn(before.drafts, after.drafts)),
      ...idsOf(rowsNotIn(before.sessions, after.sessions)),
    ];
    // Listing years of pictures is slow, so a retake removes just the photo it replaced.
    if (changed.some(id => !isKnown(after, id))) sweep();
    else void removeUnneeded(changed.flatMap(id => filesOf(accountId, before, id)));
  });

  return {
    async hold(paths) {
      await files.makeFolder(folder).catch(storageFailed);
      for (const path of paths) held.add(path);
    },
    release(paths) {
      for (const path of paths) held.delete(path);
      return removeUnneeded(paths);
    },
    has: file => present.has(file),
    fetch: ({ file, url }) =>
      joinOrStart(fetching, file, async () => {
        if (await files.exists(file).catch(storageFailed)) {
          present.add(file);
          return;
        }
        if (url === null) throw new ApiError('file_missing');
        if (!journal.state().sync.online) throw new ApiError('offline');
        await files.makeFolder(folder).catch(storageFailed);
        await api.download(url, file);
        present.add(file);
        // Its session may have been deleted while it was on its way.
        await removeUnneeded([file]);
      }),
    sweep,
  };
}
