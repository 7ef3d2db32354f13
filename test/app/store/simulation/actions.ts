import { ANGLES, type Choice } from '@semblante/domain';
import xor from 'lodash-es/xor';
import {
  fetchPatient,
  fetchPatientPage,
  removePatient,
} from '../../../../src/store/patients/thunks';
import { fetchHistory, removeSession } from '../../../../src/store/sessions/thunks';
import { syncNow } from '../../../../src/store/sync/thunks';
import type { Fault, MethodName } from '../../../support/fakeApi/network';
import type { Model, ModelPatient, ModelSession } from './model';
import type { Simulation } from './Simulation';

// Zone geometry does not affect sync, and would dominate the run time.
const NO_CONTOURS = { contours: null };
const CHOICES: Choice[] = [
  { zoneCode: 'chin', procedureCode: 'chinFiller' },
  { zoneCode: 'glabella', procedureCode: 'lineToxin' },
];
const FAULTS: Fault[] = ['connection_failed', 'response_lost', 'timeout', 'server_error'];
const FAULT_TARGETS: MethodName[] = [
  'createPatient',
  'updatePatient',
  'deletePatient',
  'saveSession',
  'uploadCapture',
  'deleteSession',
  'generateProjection',
  'download',
  'getSession',
  'getPatient',
  'listChanges',
];

interface StepContext {
  simulation: Simulation;
  model: Model;
  /** A random non-negative integer that selects the action's target and values. */
  randomValue: number;
}
type Action = (context: StepContext) => Promise<unknown>;

function pickItem<Item>(items: readonly Item[], randomValue: number): Item {
  return items[randomValue % items.length];
}

/** Creates an action on a random patient. It does nothing when the model has no patient. */
function createPatientAction(
  runAction: (patient: ModelPatient, context: StepContext) => Promise<unknown>,
): Action {
  return async context => {
    const patient = pickItem(context.model.patients, context.randomValue);
    if (patient) await context.simulation.advanceUntilSettled(runAction(patient, context));
  };
}

/** Creates an action on a random draft whose patient has consent, if there is one. */
function createDraftAction(
  runAction: (draft: ModelSession, context: StepContext) => Promise<unknown>,
): Action {
  return async context => {
    const drafts = context.model.patients
      .filter(patient => patient.hasConsent)
      .flatMap(patient => patient.sessions)
      .filter(session => session.state === 'draft');
    const draft = pickItem(drafts, context.randomValue);
    if (draft) await context.simulation.advanceUntilSettled(runAction(draft, context));
  };
}

export const ACTIONS = {
  async createPatient({ simulation, model, randomValue }) {
    const name = `Patient ${randomValue}`;
    const id = await simulation.advanceUntilSettled(simulation.app.createPatient({ name }));
    model.patients.push({ id, name, notes: null, phone: null, hasConsent: true, sessions: [] });
  },
  editPatient: createPatientAction((patient, { simulation, randomValue }) => {
    const field = pickItem(['name', 'notes', 'notes'] as const, randomValue);
    patient[field] = `Edit ${randomValue}`;
    return simulation.app.updatePatient(patient.id, { [field]: patient[field] });
  }),
  toggleConsent: createPatientAction((patient, { simulation }) => {
    patient.hasConsent = !patient.hasConsent;
    for (const session of patient.sessions) {
      if (session.state === 'saved') session.state = 'savedOrDraft';
    }
    // A renewed consent needs a later timestamp than the withdrawn one.
    jest.setSystemTime(Date.now() + 1);
    const imageConsentAt = patient.hasConsent ? new Date().toISOString() : null;
    return simulation.app.updatePatient(patient.id, { imageConsentAt });
  }),
  deletePatient: createPatientAction((patient, { simulation, model }) => {
    model.patients = model.patients.filter(other => other !== patient);
    model.deletedIds.push(patient.id, ...patient.sessions.map(session => session.id));
    return simulation.app.runThunk(removePatient(patient.id));
  }),
  // The reads are not awaited, so that their responses race with later actions.
  openPatient: createPatientAction(async ({ id }, { simulation: { app } }) => {
    const reads = [fetchPatientPage(''), fetchPatient(id), fetchHistory(id)];
    void Promise.allSettled(reads.map(read => app.runThunk<unknown>(read)));
  }),

  startDraft: createPatientAction(async (patient, { simulation: { app } }) => {
    if (!patient.hasConsent) return;
    const id = await app.createDraft(patient.id, { angles: [], choices: [CHOICES[0]] });
    const photos = { frontal: await app.captureShot(id, 'frontal', NO_CONTOURS) };
    patient.sessions.push({ id, state: 'draft', photos, zoneCodes: ['chin'], projectionId: null });
  }),
  capturePhoto: createDraftAction(async (draft, { simulation, randomValue }) => {
    const angle = pickItem(ANGLES, randomValue);
    draft.photos[angle] = await simulation.app.captureShot(draft.id, angle, NO_CONTOURS);
  }),
  toggleChoice: createDraftAction((draft, { simulation, randomValue }) => {
    const choice = pickItem(CHOICES, randomValue);
    draft.zoneCodes = xor(draft.zoneCodes, [choice.zoneCode]).sort();
    return simulation.app.toggleChoice(draft.id, choice);
  }),
  startGeneration: createDraftAction(async (draft, { simulation }) => {
    void simulation.app.generateProjection(draft.id);
  }),
  saveSession: createDraftAction(async (draft, { simulation: { app } }) => {
    await app.saveSession(draft.id);
    draft.state = 'saved';
    draft.projectionId = app.getSession(draft.id)?.projection?.id ?? null;
  }),
  deleteSession: createPatientAction(async (patient, { simulation, model, randomValue }) => {
    const session = pickItem(patient.sessions, randomValue);
    if (!session) return;
    patient.sessions = patient.sessions.filter(other => other !== session);
    model.deletedIds.push(session.id);
    await simulation.app.runThunk(removeSession(session.id));
  }),

  editPatientRemotely: createPatientAction(async (patient, { simulation, randomValue }) => {
    if (!simulation.services.server.database.patients.has(patient.id)) return;
    patient.phone = String(randomValue);
    await simulation.remoteApi.updatePatient(patient.id, { phone: patient.phone });
  }),
  deletePatientRemotely: createPatientAction(async (patient, { simulation, model }) => {
    if (!simulation.services.server.database.patients.has(patient.id)) return;
    model.patients = model.patients.filter(other => other !== patient);
    await simulation.remoteApi.deletePatient(patient.id);
  }),

  async injectFault({ simulation, randomValue }) {
    const method = pickItem(FAULT_TARGETS, randomValue);
    simulation.services.network.injectFault(method, pickItem(FAULTS, randomValue));
  },
  async startSync({ simulation }) {
    void simulation.app.runThunk(syncNow());
  },
  disconnectNetwork: async ({ simulation }) => simulation.services.setOnline(false),
  connectNetwork: async ({ simulation }) => simulation.services.setOnline(true),
  expireAccessToken: async ({ simulation }) => simulation.services.server.expireAccessTokens(),
  revokeRefreshToken: ({ simulation }) => simulation.revokeTokenAndSignIn(),
  restartApp: ({ simulation }) => simulation.restartApp(),
  advanceClock: ({ simulation, randomValue }) => simulation.advanceTicks(randomValue % 40),
} satisfies Record<string, Action>;

export type ActionName = keyof typeof ACTIONS;
