import { ANGLES, idSchema, instantSchema, type Page, type Session } from '@semblante/domain';
import type { Knex } from 'knex';
import { z } from 'zod';
import type { CaptureRow, ProjectionRow, SessionRow } from '../database/tables';
import { HttpError } from '../http/HttpError';
import { readCursor, toPage, type PageRequest } from '../http/paging';
import { readPatient } from '../patients/patientView';
import { toProjection } from '../projections/projectionView';
import { toCapture } from './captures';
import { readSelections } from './selections';

const cursorSchema = z.tuple([instantSchema, idSchema]);

/** One an angle: the one that Save named, or else the newest. */
function shownCaptures(session: SessionRow, newestFirst: CaptureRow[]): CaptureRow[] {
  return ANGLES.flatMap(angle => {
    const shots = newestFirst.filter(row => row.session_id === session.id && row.angle === angle);
    return shots.find(({ id }) => session.capture_ids?.includes(id)) ?? shots[0] ?? [];
  });
}

/** Returns the projection that a save references, or else the newest, if its photo is in `captures`. */
function findVisibleProjection(
  session: SessionRow,
  captures: CaptureRow[],
  projectionsNewestFirst: ProjectionRow[],
): ProjectionRow | undefined {
  const frontalCapture = captures.find(capture => capture.angle === 'frontal');
  const projection = projectionsNewestFirst.find(row =>
    session.capture_ids ? row.id === session.projection_id : row.session_id === session.id,
  );
  return projection?.photo_hash === frontalCapture?.photo_hash ? projection : undefined;
}

async function loadSessionDetails(db: Knex, sessions: SessionRow[]): Promise<Session[]> {
  const ids = sessions.map(({ id }) => id);
  const selections = await readSelections(db, ids);
  const captures = await db('captures').whereIn('session_id', ids).orderBy('created_at', 'desc');
  const projections = await db('projections')
    .whereIn('session_id', ids)
    .where({ status: 'ok' })
    .orderBy('created_at', 'desc');

  return sessions.map(session => {
    const visibleCaptures = shownCaptures(session, captures);
    const projection = findVisibleProjection(session, visibleCaptures, projections);
    return {
      id: session.id,
      patientId: session.patient_id,
      status: session.status,
      createdAt: session.created_at.toISOString(),
      syncedAt: session.synced_at?.toISOString() ?? null,
      errorCode: session.error_code,
      captures: visibleCaptures.map(toCapture),
      selections: selections.flatMap(({ sessionId, ...selection }) =>
        sessionId === session.id ? selection : [],
      ),
      projection: projection ? toProjection(projection) : null,
    };
  });
}

export async function readSession(db: Knex, practitionerId: string, id: string): Promise<Session> {
  const row = await db('sessions').where({ id, practitioner_id: practitionerId }).first();
  if (!row) throw new HttpError('not_found');
  const [session] = await loadSessionDetails(db, [row]);
  return session;
}

export async function listSessions(
  db: Knex,
  practitionerId: string,
  patientId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<Session>> {
  const patient = await readPatient(db, practitionerId, patientId);
  const query = db('sessions').where({ patient_id: patient.id });
  if (cursor) query.whereRaw('(created_at, id) < (?, ?)', readCursor(cursor, cursorSchema));
  const rows = await query.orderByRaw('created_at desc, id desc').limit(limit + 1);
  const { items, next } = toPage(rows, limit, row => [row.created_at, row.id]);
  return { items: await loadSessionDetails(db, items), next };
}
