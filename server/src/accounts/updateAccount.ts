import type { AccountChanges, Practitioner } from '@semblante/domain';
import type { AccountWrite } from './accountWrite';
import { languageFor, toPractitioner } from './practitioners';

export async function updateAccount(
  { trx, practitionerId: id }: AccountWrite,
  changes: AccountChanges,
): Promise<Practitioner> {
  const [current] = await trx('practitioners').where({ id });
  const { locale, language } = { ...current, ...changes };
  const [updated] = await trx('practitioners')
    .where({ id })
    .update({ ...changes, language: languageFor(locale, language) })
    .returning('*');
  return toPractitioner(updated);
}
