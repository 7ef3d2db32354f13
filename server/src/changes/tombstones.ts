import type { Tables } from 'knex/types/tables';
import { nextRevision, type AccountWrite } from '../accounts/accountWrite';
import type { OwnedRow, TombstoneRow } from '../database/tables';
import { HttpError } from '../http/HttpError';

type Table = TombstoneRow['table_name'];

interface Found<Row> {
  row?: Row;
  deleted: boolean;
}

/** What an id stands for now. Refuses one that is, or was, another practitioner's. */
export async function lookUp<Name extends Table>(
  { trx, practitionerId }: AccountWrite,
  table: Name,
  id: string,
): Promise<Found<Tables[Name]>> {
  const row = (await trx<OwnedRow>(table).where({ id }).first()) as Tables[Name] | undefined;
  const known = row ?? (await trx('tombstones').where({ id, table_name: table }).first());
  if (known && known.practitioner_id !== practitionerId) throw new HttpError('forbidden');
  return { row, deleted: known !== row };
}

/** The record that a write may change, or nothing when the id is free. A deleted id is refused. */
export async function findWritable<Name extends Table>(
  write: AccountWrite,
  table: Name,
  id: string,
): Promise<Tables[Name] | undefined> {
  const { row, deleted } = await lookUp(write, table, id);
  if (deleted) throw new HttpError('gone');
  return row;
}

/** Remembers deleted ids, so that other devices learn of them and no late write brings one back. */
export async function bury(write: AccountWrite, table: Table, ids: string[]): Promise<void> {
  await write.trx.raw(
    `insert into tombstones (id, table_name, practitioner_id, revision)
     select unnest(?::uuid[]), ?, ?, ? on conflict do nothing`,
    [ids, table, write.practitionerId, await nextRevision(write)],
  );
}
