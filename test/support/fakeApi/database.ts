import type {
  Capture,
  ErrorCode,
  Patient,
  Practitioner,
  Projection,
  Session,
  SessionSave,
} from '@semblante/domain';
import { createServerError } from './errors';

export interface AccountRow {
  practitioner: Practitioner;
  password: string;
  resetCode: string | null;
  isDeleted: boolean;
}

interface TokenRow {
  account: AccountRow;
  /** Null when expired. */
  accessToken: string | null;
  refreshToken: string;
}

interface OwnedRow {
  owner: AccountRow;
}

interface PatientRow extends OwnedRow {
  patient: Patient;
  revision: number;
  /** The `imageConsentAt` that the last withdrawal cleared. */
  withdrawnConsentAt?: string;
}

export interface SessionRow extends OwnedRow {
  session: Omit<Session, 'captures' | 'projection'>;
  /** Newest first. */
  captures: Capture[];
  /** Generation results by request id. */
  generations: Map<string, Projection | ErrorCode>;
  /** The inputs of each successful generation, by request id. */
  projectionInputs: Map<string, { photo: Uint8Array; selectionsKey: string }>;
  saveRequest: SessionSave | null;
  /** Image bytes by URL. */
  images: Map<string, Uint8Array>;
}

export type TableName = 'patients' | 'sessions';

interface Tombstone extends OwnedRow {
  tableName: TableName;
  revision: number;
}

export interface Database {
  accounts: AccountRow[];
  tokens: TokenRow[];
  patients: Map<string, PatientRow>;
  sessions: Map<string, SessionRow>;
  tombstones: Map<string, Tombstone>;
  revision: number;
  modelBehaviour: 'succeed' | 'refuse' | 'hang' | 'fail';
}

export function createDatabase(): Database {
  return {
    accounts: [],
    tokens: [],
    patients: new Map(),
    sessions: new Map(),
    tombstones: new Map(),
    revision: 0,
    modelBehaviour: 'succeed',
  };
}

export function incrementRevision(database: Database) {
  database.revision += 1;
  return database.revision;
}

/** Wraps `rows` in the server's ownership and tombstone checks for `owner`. */
function createRepository<Row extends OwnedRow>(
  database: Database,
  owner: AccountRow,
  tableName: TableName,
  rows: Map<string, Row>,
) {
  function assertOwnership(id: string) {
    const existingRow = rows.get(id) ?? database.tombstones.get(id);
    if (existingRow && existingRow.owner !== owner) throw createServerError('forbidden');
  }

  function getRow(id: string) {
    const row = rows.get(id);
    if (row?.owner !== owner) throw createServerError('not_found');
    return row;
  }

  function findWritableRow(id: string) {
    assertOwnership(id);
    if (database.tombstones.has(id)) throw createServerError('gone');
    return rows.get(id);
  }

  return {
    getRow,
    findWritableRow,
    getWritableRow: (id: string) => findWritableRow(id) ?? getRow(id),
    listRows: () => [...rows.values()].filter(row => row.owner === owner),
    deleteRow(id: string) {
      assertOwnership(id);
      if (database.tombstones.has(id)) return;
      rows.delete(id);
      database.tombstones.set(id, { owner, tableName, revision: incrementRevision(database) });
    },
  };
}

export function createRepositories(database: Database, owner: AccountRow) {
  return {
    patients: createRepository(database, owner, 'patients', database.patients),
    sessions: createRepository(database, owner, 'sessions', database.sessions),
  };
}

export function updatePatientRow(database: Database, row: PatientRow, changes: Partial<Patient>) {
  // `updatedAt` is a version, so it must increase even within one millisecond.
  const updatedAtMs = Math.max(Date.now(), Date.parse(row.patient.updatedAt) + 1);
  row.patient = { ...row.patient, ...changes, updatedAt: new Date(updatedAtMs).toISOString() };
  row.revision = incrementRevision(database);
  return row.patient;
}
