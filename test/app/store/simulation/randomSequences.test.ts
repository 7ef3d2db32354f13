import fc from 'fast-check';
import { fetchHistory, openStoredSessions } from '../../../../src/store/sessions/thunks';
import { syncNow } from '../../../../src/store/sync/thunks';
import { getQueueLength } from '../support';
import { ACTIONS, type ActionName } from './actions';
import {
  expectDeviceMatchesModel,
  expectLocalChangesVisible,
  expectNoOrphanedData,
  expectNoUnexpectedErrors,
  expectServerMatchesModel,
} from './assertions';
import type { Model } from './model';
import { MAX_LATENCY_TICKS, Simulation } from './Simulation';

const SEQUENCE_SEED = Number(process.env.SEQUENCE_SEED ?? 1);
const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 50);
const TIMEOUT_MS = SEQUENCE_COUNT * 2000;

const ACTION_WEIGHTS: Record<ActionName, number> = {
  createPatient: 5,
  editPatient: 6,
  toggleConsent: 2,
  deletePatient: 1,
  openPatient: 5,
  startDraft: 8,
  capturePhoto: 8,
  toggleChoice: 2,
  startGeneration: 5,
  saveSession: 7,
  deleteSession: 3,
  editPatientRemotely: 2,
  deletePatientRemotely: 1,
  injectFault: 12,
  startSync: 2,
  disconnectNetwork: 3,
  connectNetwork: 6,
  expireAccessToken: 2,
  revokeRefreshToken: 1,
  restartApp: 4,
  advanceClock: 5,
};

const actionNameArbitrary = fc.oneof(
  ...Object.entries(ACTION_WEIGHTS).map(([name, weight]) => ({
    arbitrary: fc.constant(name as ActionName),
    weight,
  })),
);
const stepsArbitrary = fc.array(fc.tuple(actionNameArbitrary, fc.nat(9999)), {
  maxLength: 120,
  size: 'max',
});
const latenciesArbitrary = fc.array(fc.nat(MAX_LATENCY_TICKS), { minLength: 1, maxLength: 30 });

async function syncUntilIdle(simulation: Simulation, model: Model) {
  const { app, services } = simulation;
  services.network.clearFaults();
  services.setOnline(true);
  await simulation.advanceUntil(() => getQueueLength(app) === 0);
  await simulation.advanceUntilSettled(app.runThunk(syncNow()));
  for (const { id } of model.patients) {
    await simulation.advanceUntilSettled(app.runThunk(fetchHistory(id)));
  }
}

async function restartOffline(simulation: Simulation, model: Model) {
  simulation.services.setOnline(false);
  await simulation.restartApp();
  for (const { id } of model.patients) {
    await simulation.advanceUntilSettled(simulation.app.runThunk(openStoredSessions(id)));
  }
  await simulation.advanceUntil(() => jest.getTimerCount() === 0);
}

async function runSequence(steps: [ActionName, number][], latencies: number[]) {
  const simulation = await Simulation.create(latencies);
  const model: Model = { patients: [], deletedIds: [] };
  try {
    for (const [actionName, randomValue] of steps) {
      await ACTIONS[actionName]({ simulation, model, randomValue });
      expectLocalChangesVisible(simulation.app, model);
    }

    await syncUntilIdle(simulation, model);
    expectServerMatchesModel(simulation.app, model);
    expectDeviceMatchesModel(simulation.app, model);

    await restartOffline(simulation, model);
    expectDeviceMatchesModel(simulation.app, model);
    expectNoOrphanedData(simulation.app, model);
    expectNoUnexpectedErrors(simulation.app, model);
  } finally {
    simulation.app.stop();
    jest.clearAllTimers();
  }
}

it(
  `keeps device and server equal to the model over ${SEQUENCE_COUNT} random sequences`,
  async () => {
    jest.useFakeTimers();
    // Removes the backoff jitter, so that a seed reproduces its failure.
    jest.spyOn(Math, 'random').mockReturnValue(0);
    const property = fc.asyncProperty(stepsArbitrary, latenciesArbitrary, runSequence);
    // Shrinking can outlast the timeout and hide the failure. Remove `endOnFailure` to shrink one.
    await fc.assert(property, {
      seed: SEQUENCE_SEED,
      numRuns: SEQUENCE_COUNT,
      unbiased: true,
      endOnFailure: true,
    });
  },
  TIMEOUT_MS,
);
