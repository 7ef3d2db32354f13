import type { AccountWrite } from '../accounts/accountWrite';
import { bury, lookUp } from '../changes/tombstones';
import { refreshLastSession } from '../patients/writePatient';

/** An unknown id is buried too: a Generate or Save may still be on its way. */
export async function deleteSession(write: AccountWrite, id: string): Promise<void> {
  const { row, deleted } = await lookUp(write, 'sessions', id);
  if (deleted) return;
  await bury(write, 'sessions', [id]);
  await write.trx('sessions').where({ id }).delete();
  if (row?.status === 'saved') await refreshLastSession(write, row.patient_id);
}
