import { once } from 'node:events';
import type { ErrorCode } from '@semblante/domain';
import { writeAsAccount } from '../accounts/accountWrite';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/HttpError';
import { preparePhoto } from '../pictures/preparePhoto';
import { claimGeneration, type Generation } from './claimGeneration';
import { recordFailure, settleSession } from './ledger';
import type { ProjectionImages } from './render/composeProjection';
import { renderProjection, type RenderOrder } from './render/renderProjection';
import { storeProjection } from './storeProjection';

/** In one process. Each holds its decoded photo for as long as the model takes. */
const MOST_RUNNING = 32;
let running = 0;

async function renderInTime(
  { model, workerPool, generationMs, logger }: Dependencies,
  order: RenderOrder,
): Promise<ProjectionImages | ErrorCode> {
  if (running >= MOST_RUNNING) throw new HttpError('unavailable', { limit: MOST_RUNNING });
  const deadline = new AbortController();
  const { signal } = deadline;
  const timer = setTimeout(() => deadline.abort(), generationMs);
  const timeUp = once(signal, 'abort').then((): ErrorCode => 'generation_timeout');
  running += 1;
  try {
    const result = await Promise.race([
      renderProjection({ model, workerPool }, order, signal),
      timeUp,
    ]);
    return result ?? 'generation_refused';
  } catch (err) {
    if (signal.aborted) return 'generation_timeout';
    logger.error({ err }, 'A generation failed');
    return 'generation_failed';
  } finally {
    running -= 1;
    clearTimeout(timer);
  }
}

/** For a fault that is not the model's: nothing is kept, and the same request may be sent again. */
function giveBack({ db }: Dependencies, generation: Generation, cause: unknown): Promise<void> {
  const { id, practitionerId, sessionId } = generation;
  return writeAsAccount(db, practitionerId, async ({ trx }) => {
    await trx('projections').where({ id, status: 'pending' }).delete();
    await settleSession(trx, sessionId, cause instanceof HttpError ? cause.code : 'server_error');
  });
}

/**
 * Runs a generation and records its outcome, unless its id has been seen before. It holds no
 * database connection while the model works.
 */
export async function generate(
  deps: Dependencies,
  generation: Generation,
  upload: Buffer,
): Promise<void> {
  const { id, practitionerId, sessionId } = generation;
  const photo = await preparePhoto(upload);
  if (!(await claimGeneration(deps, generation))) return;
  try {
    const result = await renderInTime(deps, { ...generation, photo: photo.pixels });
    if (typeof result === 'object') return await storeProjection(deps, generation, photo, result);
    await writeAsAccount(deps.db, practitionerId, ({ trx }) =>
      recordFailure(trx, { id, session_id: sessionId }, result),
    );
  } catch (cause) {
    await giveBack(deps, generation, cause).catch(err =>
      deps.logger.warn({ err }, 'An interrupted generation is left to expire'),
    );
    throw cause;
  }
}
