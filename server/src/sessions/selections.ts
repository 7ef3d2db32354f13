import type { Selection, SessionSave } from '@semblante/domain';
import type { Knex } from 'knex';

export async function replaceSelections(
  trx: Knex.Transaction,
  sessionId: string,
  selections: SessionSave['selections'],
): Promise<void> {
  await trx('selections').where({ session_id: sessionId }).delete();
  if (selections.length === 0) return;
  await trx('selections').insert(
    selections.map(({ id, zoneCode, procedureCode, polygon }, position) => ({
      id,
      position,
      session_id: sessionId,
      zone_code: zoneCode,
      procedure_code: procedureCode,
      // pg would send a bare array as a PostgreSQL array.
      polygon: polygon && JSON.stringify(polygon),
    })),
  );
}

export async function readSelections(
  db: Knex,
  sessionIds: string[],
): Promise<(Selection & { sessionId: string })[]> {
  return db('selections').whereIn('session_id', sessionIds).orderBy('position').select({
    id: 'id',
    sessionId: 'session_id',
    zoneCode: 'zone_code',
    procedureCode: 'procedure_code',
    polygon: 'polygon',
  });
}
