import type { Changes } from '@semblante/domain';
import { receivePractitioner, tellLanguage } from '../account/plans';
import { isRefusal, reportUnexpected } from '../failures';
import { joinOrStart } from '../inFlight';
import { forgetPatients, lookUpPatient, receivePatients } from '../patients/cache';
import { dropPatients } from '../patients/slice';
import { forgetSessions } from '../sessions/cache';
import { dropSessions } from '../sessions/slice';
import { idsOf, rowsOf } from '../table';
import type { Feed, Scope } from '../Workspace';
import { backoffMs } from './backoff';
import { nextRound, putCursor } from './slice';

/** With no cursor, nothing says which cached records still hold, so they are fetched anew. */
async function startOver(scope: Scope): Promise<void> {
  const { api, journal } = scope;
  const { cursor } = await api.listChanges(null);
  const inUse = (): Set<string> => {
    const { drafts, queue } = journal.state();
    return new Set([...rowsOf(drafts), ...rowsOf(queue)].map(({ patientId }) => patientId));
  };
  const news = await Promise.all([...inUse()].map(id => lookUpPatient(scope, id)));
  await journal.absorb(({ patients, sessions }) => {
    const kept = inUse();
    return [
      dropPatients(Object.keys(patients).filter(id => !kept.has(id))),
      dropSessions(idsOf(rowsOf(sessions).filter(({ patientId }) => !kept.has(patientId)))),
      news,
      putCursor(cursor),
    ];
  });
}

const isEmpty = ({ patients, deletedPatientIds, deletedSessionIds }: Changes): boolean =>
  patients.length + deletedPatientIds.length + deletedSessionIds.length === 0;

async function readChanges(scope: Scope): Promise<void> {
  const { api, journal } = scope;
  const since = journal.state().sync.cursor;
  const changes = await api.listChanges(since);
  await journal.absorb([
    forgetPatients(scope, changes.deletedPatientIds),
    forgetSessions(scope, changes.deletedSessionIds),
    receivePatients(scope, changes.patients),
    putCursor(changes.cursor),
  ]);
  // A reply is capped, so one that holds anything may not have held everything.
  if (!isEmpty(changes) && changes.cursor !== since) await readChanges(scope);
}

async function readAccount(scope: Scope): Promise<void> {
  const acceptRecord = scope.freshness.beginRead();
  const practitioner = await scope.api.getAccount();
  await scope.journal.absorb(() => [
    acceptRecord(practitioner.id) ? receivePractitioner(scope, practitioner) : [],
    tellLanguage(scope),
  ]);
}

export function createFeed(scope: Scope): Feed {
  const { journal, services } = scope;
  const running = new Map<string, Promise<void>>();
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const restart = (): Promise<void> => joinOrStart(running, 'start', () => startOver(scope));

  async function fetchChanges(): Promise<void> {
    if (journal.state().sync.cursor === null) return restart();
    try {
      await readChanges(scope);
    } catch (error) {
      const isCursorRejected = isRefusal(error) && error.code === 'invalid_request';
      if (!isCursorRejected) throw error;
      await restart();
      // `restart` cleared the cache, so the mounted screens must refetch.
      await journal.absorb(nextRound());
    }
  }

  async function pull(): Promise<void> {
    try {
      if (!journal.state().sync.online) return;
      await Promise.all([fetchChanges(), readAccount(scope)]);
      clearTimeout(retry);
      // The server is back, so the screens that found it away can load now.
      if (failures > 0) await journal.absorb(nextRound());
      failures = 0;
    } catch (error) {
      reportUnexpected(services, error);
      failures += 1;
      clearTimeout(retry);
      if (journal.isOpen()) retry = setTimeout(pull, backoffMs(failures));
    }
  }

  return {
    async started() {
      if (journal.state().sync.cursor === null) await restart();
    },
    pull,
    stop: () => clearTimeout(retry),
  };
}
