import type { Services } from '../../services/Services';
import { pictureFolder } from '../pictures/paths';
import { encode } from './format';
import { accountPrefix, WIPING_PREFIX } from './keys';

/** Removes an account's tokens, records and pictures. If cut short, `finishWipes` ends the job. */
export async function wipeAccount(services: Services, accountId: string): Promise<void> {
  const { storage, files, tokens, crashReports } = services;
  const mark = WIPING_PREFIX + accountId;
  // A full device cannot take the mark, and is no reason to keep the data.
  await storage.setMany({ [mark]: encode(true) }).catch(crashReports.report);
  if ((await tokens.read())?.practitionerId === accountId) await tokens.clear();
  await files.remove(pictureFolder(accountId));
  const keys = await storage.getAllKeys();
  await storage.removeMany([...keys.filter(key => key.startsWith(accountPrefix(accountId))), mark]);
}

export async function finishWipes(services: Services): Promise<void> {
  const marks = (await services.storage.getAllKeys()).filter(key => key.startsWith(WIPING_PREFIX));
  for (const mark of marks) await wipeAccount(services, mark.slice(WIPING_PREFIX.length));
}
