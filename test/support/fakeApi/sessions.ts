import { randomUUID } from 'node:crypto';
import {
  choiceKey,
  LIMITS,
  newCaptureSchema,
  pageQuerySchema,
  projectionRequestSchema,
  sessionSaveSchema,
  type Choice,
  type Session,
  type SessionSave,
} from '@semblante/domain';
import type { z } from 'zod';
import type { AccountApi } from '../../../src/services/api/ApiClient';
import { ApiError } from '../../../src/services/api/ApiError';
import type { NodeFiles } from '../nodeFiles';
import { createRepositories, updatePatientRow } from './database';
import type { AccountRow, Database, SessionRow } from './database';
import { createServerError, parseRequest } from './errors';
import {
  addCapture,
  addProjection,
  createSessionRow,
  hasProjectionPhoto,
  listProjections,
  parseImageUrl,
  toSession,
} from './sessionRows';

const MODEL_ERROR_CODES = {
  refuse: 'generation_refused',
  hang: 'generation_timeout',
  fail: 'generation_failed',
} as const;

const getSortKey = ({ createdAt, id }: Session) => createdAt + id;

const getSelectionsKey = (selections: Choice[]) => selections.map(choiceKey).sort().join();

function getSaveFingerprint({ captureIds, selections, projectionId }: SessionSave) {
  return [...captureIds, getSelectionsKey(selections), projectionId].sort().join();
}

function assignSelectionIds(selections: SessionSave['selections']) {
  return selections.map(selection => ({ ...selection, id: selection.id ?? randomUUID() }));
}

function countRemainingGenerations(row: SessionRow) {
  return LIMITS.generationsPerSession - listProjections(row).length;
}

export function createSessionHandlers(database: Database, owner: AccountRow, files: NodeFiles) {
  const { patients, sessions } = createRepositories(database, owner);

  function listHistory(patientId: string) {
    return sessions
      .listRows()
      .filter(row => row.session.patientId === patientId)
      .map(toSession)
      .sort((a, b) => (getSortKey(a) < getSortKey(b) ? 1 : -1));
  }

  function readPhoto(path: string) {
    const photo = files.contents.get(path);
    if (!photo) throw new ApiError('file_missing');
    if (photo.length === 0) throw createServerError('image_empty');
    return photo;
  }

  function findOrCreateRow(id: string, patientId: string) {
    const row = sessions.findWritableRow(id) ?? createSessionRow(owner, id, patientId);
    const { patient } = patients.getWritableRow(patientId);
    if (!patient.imageConsentAt) throw createServerError('consent_required');
    if (row.session.patientId !== patientId) throw createServerError('conflict');
    database.sessions.set(id, row);
    return row;
  }

  function updateLastSessionAt(patientId: string) {
    const lastSession = listHistory(patientId).find(({ status }) => status === 'saved');
    const lastSessionAt = lastSession?.createdAt ?? null;
    updatePatientRow(database, patients.getRow(patientId), { lastSessionAt });
  }

  /** Marks the session `saved` if every capture in `saveRequest.captureIds` is stored. */
  function completeSaveIfReady(row: SessionRow) {
    if (!row.saveRequest) return;
    const { captureIds, projectionId } = row.saveRequest;
    const savedCaptures = row.captures.filter(({ id }) => captureIds.includes(id));
    if (savedCaptures.length < captureIds.length) return;
    if (projectionId && !hasProjectionPhoto(row, projectionId, savedCaptures)) {
      throw createServerError('conflict');
    }
    for (const url of row.images.keys()) {
      const { resourceId } = parseImageUrl(url);
      if (resourceId !== projectionId && !captureIds.includes(resourceId)) row.images.delete(url);
    }
    row.captures = savedCaptures;
    const syncedAt = new Date().toISOString();
    row.session = { ...row.session, status: 'saved', errorCode: null, syncedAt };
    updateLastSessionAt(row.session.patientId);
  }

  function runGeneration(
    row: SessionRow,
    { id, selections, faceBox, contours }: z.output<typeof projectionRequestSchema>,
    photo: Uint8Array,
  ) {
    if (row.session.status === 'saved') throw createServerError('session_saved');
    if (countRemainingGenerations(row) === 0) throw createServerError('generation_limit');
    if (database.modelBehaviour !== 'succeed') {
      const errorCode = MODEL_ERROR_CODES[database.modelBehaviour];
      const status = errorCode === 'generation_refused' ? 'refused' : 'failed';
      row.session = { ...row.session, status, errorCode };
      return errorCode;
    }
    addCapture(row, { id: randomUUID(), angle: 'frontal', yawDeg: null, faceBox, contours }, photo);
    if (!row.saveRequest) row.session.selections = assignSelectionIds(selections);
    row.session = { ...row.session, status: 'projected', errorCode: null };
    row.projectionInputs.set(id, { photo, selectionsKey: getSelectionsKey(selections) });
    return addProjection(row, id);
  }

  return {
    async listSessions(patientId, query) {
      const { cursor, limit } = parseRequest(pageQuerySchema, query);
      const { patient } = patients.getRow(patientId);
      const items = listHistory(patient.id).filter(item => !cursor || getSortKey(item) < cursor);
      const next = items.length > limit ? getSortKey(items[limit - 1]) : null;
      return { items: items.slice(0, limit), next };
    },
    getSession: async id => toSession(sessions.getRow(id)),
    async saveSession(input) {
      const request = parseRequest(sessionSaveSchema, input);
      const row = findOrCreateRow(request.id, request.patientId);
      if (row.saveRequest && row.session.status === 'saved') {
        const isRetry = getSaveFingerprint(row.saveRequest) === getSaveFingerprint(request);
        if (!isRetry) throw createServerError('session_saved');
        return toSession(row);
      }
      if (request.projectionId) {
        const expectedKey = row.projectionInputs.get(request.projectionId)?.selectionsKey;
        if (getSelectionsKey(request.selections) !== expectedKey)
          throw createServerError('conflict');
      }
      row.saveRequest = request;
      row.session.createdAt = request.createdAt;
      row.session.selections = assignSelectionIds(request.selections);
      completeSaveIfReady(row);
      return toSession(row);
    },
    async uploadCapture(sessionId, input, path) {
      const photo = readPhoto(path);
      const fields = parseRequest(newCaptureSchema, input);
      const row = findOrCreateRow(sessionId, sessions.getWritableRow(sessionId).session.patientId);
      const existingCapture = row.captures.find(({ id }) => id === fields.id);
      if (existingCapture) return existingCapture;
      if (row.session.status === 'saved') throw createServerError('session_saved');
      const capture = addCapture(row, fields, photo);
      completeSaveIfReady(row);
      return capture;
    },
    async deleteSession(id) {
      const session = database.sessions.get(id)?.session;
      sessions.deleteRow(id);
      if (session?.status === 'saved') updateLastSessionAt(session.patientId);
    },
    async generateProjection(sessionId, input, path) {
      const photo = readPhoto(path);
      const request = parseRequest(projectionRequestSchema, input);
      const row = findOrCreateRow(sessionId, request.patientId);
      const result = row.generations.get(request.id) ?? runGeneration(row, request, photo);
      row.generations.set(request.id, result);
      if (typeof result === 'string') throw createServerError(result);
      return { ...result, remaining: countRemainingGenerations(row) };
    },
    async download(url, path) {
      const image = sessions.getRow(parseImageUrl(url).sessionId).images.get(url);
      if (!image) throw createServerError('not_found');
      files.contents.set(path, image);
    },
  } satisfies Partial<AccountApi>;
}
