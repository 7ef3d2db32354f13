import {
  newPatientSchema,
  patientChangesSchema,
  patientQuerySchema,
  searchByName,
  suggestByName,
  type Patient,
  type PatientRow,
} from '@semblante/domain';
import type { AccountApi } from '../../../src/services/api/ApiClient';
import { createRepositories, incrementRevision, updatePatientRow } from './database';
import type { AccountRow, Database, TableName } from './database';
import { createServerError, parseRequest } from './errors';

const PATIENT_DEFAULTS = {
  birthDate: null,
  sex: null,
  phone: null,
  notes: null,
  imageConsentAt: null,
  lastSessionAt: null,
};

function toListItem({ id, name, birthDate, imageConsentAt, lastSessionAt }: Patient): PatientRow {
  return { id, name, birthDate, imageConsentAt, lastSessionAt };
}

export function createPatientHandlers(database: Database, owner: AccountRow) {
  const { patients, sessions } = createRepositories(database, owner);
  const getListItems = () => patients.listRows().map(row => toListItem(row.patient));

  /** `cursor` is the serialized last item, so it stays valid when that patient is deleted. */
  function searchAfterCursor(query: string, cursor?: string) {
    if (!cursor) return searchByName(getListItems(), query);
    const cursorItem: PatientRow = JSON.parse(cursor);
    const sortedItems = searchByName([...getListItems(), cursorItem], query);
    return sortedItems.slice(sortedItems.indexOf(cursorItem) + 1);
  }

  function listDeletedIds(tableName: TableName, sinceRevision: number) {
    return [...database.tombstones]
      .filter(([, tombstone]) => tombstone.owner === owner && tombstone.tableName === tableName)
      .filter(([, tombstone]) => tombstone.revision > sinceRevision)
      .map(([id]) => id);
  }

  return {
    async listChanges(since) {
      if (since !== null && !/^\d+$/.test(since)) throw createServerError('invalid_request');
      const sinceRevision = since === null ? database.revision : Number(since);
      const changedRows = patients.listRows().filter(row => row.revision > sinceRevision);
      return {
        patients: changedRows.map(row => row.patient),
        deletedPatientIds: listDeletedIds('patients', sinceRevision),
        deletedSessionIds: listDeletedIds('sessions', sinceRevision),
        cursor: String(database.revision),
      };
    },
    async listPatients(query) {
      const { q, cursor, limit } = parseRequest(patientQuerySchema, query);
      const matches = searchAfterCursor(q, cursor);
      const next = matches.length > limit ? JSON.stringify(matches[limit - 1]) : null;
      return { items: matches.slice(0, limit), next };
    },
    async suggestPatients(text) {
      const { q } = parseRequest(patientQuerySchema, { q: text });
      return suggestByName(getListItems(), q);
    },
    getPatient: async id => patients.getRow(id).patient,
    async createPatient(input) {
      const fields = parseRequest(newPatientSchema, input);
      const existingRow = patients.findWritableRow(fields.id);
      if (existingRow) return existingRow.patient;
      const now = new Date().toISOString();
      const patient = { ...PATIENT_DEFAULTS, ...fields, createdAt: now, updatedAt: now };
      database.patients.set(fields.id, { owner, patient, revision: incrementRevision(database) });
      return patient;
    },
    async updatePatient(id, input) {
      const changes = parseRequest(patientChangesSchema, input);
      const row = patients.getWritableRow(id);
      const storedConsentAt = row.patient.imageConsentAt;
      if (storedConsentAt && changes.imageConsentAt === null) {
        row.withdrawnConsentAt = storedConsentAt;
      }
      if (changes.imageConsentAt && changes.imageConsentAt <= (row.withdrawnConsentAt ?? '')) {
        changes.imageConsentAt = storedConsentAt;
      }
      return updatePatientRow(database, row, changes);
    },
    async deletePatient(id) {
      patients.deleteRow(id);
      for (const { session } of sessions.listRows()) {
        if (session.patientId === id) sessions.deleteRow(session.id);
      }
    },
  } satisfies Partial<AccountApi>;
}
