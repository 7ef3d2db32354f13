import { setTimeout as delay } from 'node:timers/promises';
import type { Knex } from 'knex';
import { writeAsAccount, type AccountWrite } from '../accounts/accountWrite';
import type { ProjectionRow } from '../database/tables';
import { HttpError } from '../http/HttpError';
import { requireSession } from '../sessions/guards';
import type { Generation } from './claimGeneration';
import { failOverdue, generationsLeft } from './ledger';

const POLL_MS = 250;

interface Outcome {
  projection: ProjectionRow;
  remaining: number;
}

async function readOutcome(write: AccountWrite, { id, sessionId }: Generation): Promise<Outcome> {
  const { trx } = write;
  const { status } = await requireSession(write, sessionId);
  await failOverdue(trx, sessionId);
  const projection = await trx('projections').where({ id, session_id: sessionId }).first();
  if (!projection) throw new HttpError(status === 'saved' ? 'session_saved' : 'unavailable');
  return { projection, remaining: await generationsLeft(trx, sessionId) };
}

/** Asks the database, because the first request with this id may be running in another process. */
export async function awaitOutcome(db: Knex, generation: Generation): Promise<Outcome> {
  const outcome = await writeAsAccount(db, generation.practitionerId, write =>
    readOutcome(write, generation),
  );
  if (outcome.projection.status !== 'pending') return outcome;
  await delay(POLL_MS);
  return awaitOutcome(db, generation);
}
