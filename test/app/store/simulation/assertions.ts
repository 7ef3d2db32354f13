import sortBy from 'lodash-es/sortBy';
import type { SessionView } from '../../../../src/types/session';
import type { SessionRow } from '../../../support/fakeApi/database';
import { toSession } from '../../../support/fakeApi/sessionRows';
import type { TestApp } from '../../../support/testApp';
import { getFilePaths, getHistory, getNotices, getServerSession, listPatients } from '../support';
import type { Model, ModelPatient, ModelSession } from './model';

const sortById = <Row extends { id: string }>(rows: Row[]) => sortBy(rows, 'id');

function getZoneCodes({ selections }: Pick<SessionView, 'selections'>) {
  return selections.map(selection => selection.zoneCode).sort();
}

function readDeviceSession(app: TestApp, session: SessionView): ModelSession {
  const photos = Object.values(session.captures).map(({ angle, photo }) => [
    angle,
    String(app.services.files.contents.get(photo.file)),
  ]);
  return {
    id: session.id,
    state: session.place as ModelSession['state'],
    photos: Object.fromEntries(photos),
    zoneCodes: getZoneCodes(session),
    projectionId: session.place === 'saved' ? (session.projection?.id ?? null) : null,
  };
}

function readDevicePatients(app: TestApp): ModelPatient[] {
  return sortById(listPatients(app)).map(({ id, name, details, imageConsentAt }) => ({
    id,
    name,
    notes: details!.notes,
    phone: details!.phone,
    hasConsent: imageConsentAt !== null,
    sessions: sortById(getHistory(app, id)).map(session => readDeviceSession(app, session)),
  }));
}

function readServerSession(row: SessionRow): ModelSession {
  const session = toSession(row);
  const photos = row.captures.map(({ angle, imageUrl }) => [
    angle,
    String(row.images.get(imageUrl)),
  ]);
  return {
    id: session.id,
    state: 'saved',
    photos: Object.fromEntries(photos),
    zoneCodes: getZoneCodes(session),
    projectionId: session.projection?.id ?? null,
  };
}

function readServerPatients(app: TestApp): ModelPatient[] {
  const { patients, sessions } = app.services.server.database;
  const savedRows = [...sessions.values()].filter(row => row.session.status === 'saved');
  const serverPatients = [...patients.values()].map(row => row.patient);
  return sortById(serverPatients).map(({ id, name, notes, phone, imageConsentAt }) => {
    const patientRows = savedRows.filter(row => row.session.patientId === id);
    const savedSessions = sortById(patientRows.map(readServerSession));
    return { id, name, notes, phone, hasConsent: imageConsentAt !== null, sessions: savedSessions };
  });
}

/** Both outcomes of `savedOrDraft` are valid, provided that the device agrees with the server. */
function resolveSessionState(app: TestApp, session: ModelSession): ModelSession {
  if (session.state !== 'savedOrDraft') return session;
  if (getServerSession(app, session.id)?.status === 'saved') return { ...session, state: 'saved' };
  return { ...session, state: 'draft', projectionId: null };
}

function getExpectedPatients(app: TestApp, model: Model): ModelPatient[] {
  return sortById(model.patients).map(patient => ({
    ...patient,
    sessions: sortById(patient.sessions).map(session => resolveSessionState(app, session)),
  }));
}

/** Holds after every step: the screens show the user's own changes, whether synced or not. */
export function expectLocalChangesVisible(app: TestApp, model: Model) {
  for (const { id, name, notes } of model.patients) {
    expect(app.getPatient(id)).toMatchObject({ name, details: { notes } });
  }
  expect(model.deletedIds.filter(id => app.getPatient(id) ?? app.getSession(id))).toEqual([]);
}

export function expectDeviceMatchesModel(app: TestApp, model: Model) {
  expect(readDevicePatients(app)).toEqual(getExpectedPatients(app, model));
}

export function expectServerMatchesModel(app: TestApp, model: Model) {
  const expected = getExpectedPatients(app, model).map(patient => ({
    ...patient,
    sessions: patient.sessions.filter(session => session.state === 'saved'),
  }));
  expect(readServerPatients(app)).toEqual(expected);
}

export function expectNoOrphanedData(app: TestApp, model: Model) {
  const sessionIds = model.patients.flatMap(({ sessions }) => sessions.map(({ id }) => id));
  const isOrphaned = (name: string) => !sessionIds.some(id => name.includes(id));
  expect(getFilePaths(app).filter(isOrphaned)).toEqual([]);
  expect([...app.services.server.database.sessions.keys()].filter(isOrphaned)).toEqual([]);
}

/** Only a consent withdrawal may drop a change of a patient who was not deleted. */
export function expectNoUnexpectedErrors(app: TestApp, model: Model) {
  const unexpectedNotices = getNotices(app)
    .filter(notice => model.patients.some(patient => patient.id === notice!.patientId))
    .filter(notice => notice!.code !== 'consent_required');
  expect(unexpectedNotices).toEqual([]);
  expect(app.services.crashReports.report).not.toHaveBeenCalled();
}
