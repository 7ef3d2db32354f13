import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers';
import {
  ANGLES,
  YAW_WINDOWS,
  type Angle,
  type Choice,
  type PatientChanges,
  type PatientFields,
} from '@semblante/domain';
import frontalFace from '../../dev/samplePatient/frontal.json';
import { register } from '../../src/store/account/thunks';
import { createStore } from '../../src/store/createStore';
import { generate } from '../../src/store/drafts/generate';
import * as draftThunks from '../../src/store/drafts/thunks';
import { selectPatient } from '../../src/store/patients/selectors';
import { createPatient, updatePatient } from '../../src/store/patients/thunks';
import { selectSession } from '../../src/store/sessions/selectors';
import type { Thunk } from '../../src/store/thunk';
import type { Shot } from '../../src/types/session';
import { createMemoryServices, type MemoryServices } from './memoryServices';

const PASSWORD = 'correct horse';
export const MALAR_FILLER: Choice = { zoneCode: 'malarLeft', procedureCode: 'volumeFiller' };

const DEFAULT_PATIENT_FIELDS: PatientFields = {
  name: 'Ana Souza',
  birthDate: '1985-03-07',
  sex: null,
  phone: null,
  notes: null,
  imageConsentAt: '2026-01-05T12:00:00.000Z',
};

/** The in-memory services do no I/O, so all work that needs no timer completes in one macrotask. */
export function flushPromises() {
  return new Promise<void>(resolve => setImmediate(resolve));
}

const cleanups: (() => void)[] = [];
afterEach(() => {
  for (const cleanup of cleanups.splice(0)) cleanup();
});

interface DraftOptions {
  angles?: readonly Angle[];
  choices?: Choice[];
}

/** Starts the real store on `services`, with helpers that dispatch what the screens dispatch. */
export async function launchApp(services: MemoryServices = createMemoryServices()) {
  const { store, stop } = createStore(services);
  cleanups.push(stop);
  await flushPromises();

  /** Dispatches `thunk`, then flushes the background sync that it triggers. */
  async function runThunk<Result>(thunk: Thunk<Promise<Result>>) {
    const result = await store.dispatch(thunk);
    await flushPromises();
    return result;
  }

  /** Returns the shot id, which is also the content of the shot's files. */
  async function captureShot(sessionId: string, angle: Angle, overrides: Partial<Shot> = {}) {
    const { id, files } = await store.dispatch(draftThunks.reserveShot(sessionId));
    for (const path of Object.values(files)) services.files.contents.set(path, Buffer.from(id));
    const contours = angle === 'frontal' ? frontalFace.contours : null;
    const yawDeg = YAW_WINDOWS[angle].ideal;
    const shot = { ...frontalFace, id, angle, contours, yawDeg, ...overrides };
    await runThunk(draftThunks.keepShot(sessionId, shot));
    return id;
  }

  function toggleChoice(sessionId: string, choice = MALAR_FILLER) {
    return runThunk(draftThunks.toggleSessionChoice(sessionId, choice));
  }

  return {
    services,
    store,
    stop,
    runThunk,
    captureShot,
    toggleChoice,
    getPatient: (id: string) => selectPatient(store.getState(), id),
    getSession: (id: string) => selectSession(store.getState(), id),
    createPatient: (fields: Partial<PatientFields> = {}) =>
      runThunk(createPatient({ ...DEFAULT_PATIENT_FIELDS, ...fields })),
    updatePatient: (id: string, changes: PatientChanges) => runThunk(updatePatient(id, changes)),
    generateProjection: (sessionId: string) => runThunk(generate(sessionId)),
    saveSession: (sessionId: string) => runThunk(draftThunks.saveSession(sessionId)),
    async createDraft(patientId: string, { angles = ANGLES, choices = [] }: DraftOptions = {}) {
      const sessionId = await runThunk(draftThunks.startSession(patientId));
      for (const angle of angles) await captureShot(sessionId, angle);
      for (const choice of choices) await toggleChoice(sessionId, choice);
      return sessionId;
    },
    async registerAccount() {
      const credentials = { email: `${randomUUID()}@example.com`, password: PASSWORD };
      await runThunk(register({ ...credentials, name: 'Helena Prado', profession: 'dentist' }));
      return credentials;
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof launchApp>>;

/** `launchApp`, with a newly registered practitioner signed in. */
export async function launchSignedInApp(services?: MemoryServices) {
  const app = await launchApp(services);
  const credentials = await app.registerAccount();
  return { ...app, credentials };
}
