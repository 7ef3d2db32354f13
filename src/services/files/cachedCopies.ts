import { CachesDirectoryPath, copyFile, mkdir, readDir } from '@dr.pogodin/react-native-fs';
import { newPhoneId } from '../ids/phoneIds';
import { removeIfPresent } from './removeIfPresent';

interface OutgoingCopy {
  uri: string;
  remove(): Promise<void>;
}

const OUTGOING = 'outgoing';
// On Android, blob-util writes each upload's body here and leaves it if the app is killed.
const UPLOAD_BODY = 'rnfb-form-tmp';

/**
 * A copy for another app, with a neutral name, in the one private folder that Android can share
 * from. Its path is never reused, so an app that reads it late cannot get another patient's face.
 */
export async function makeOutgoingCopy(pictureUri: string): Promise<OutgoingCopy> {
  const id = newPhoneId();
  const folder = `${CachesDirectoryPath}/${OUTGOING}/${id}`;
  // Android's gallery refuses a name that it has been given too often.
  const path = `${folder}/semblante-${id.slice(0, 8)}.jpg`;
  await mkdir(folder);
  await copyFile(pictureUri, path);
  return { uri: `file://${path}`, remove: () => removeIfPresent(folder) };
}

/** Removes the copies of pictures that an earlier launch left in the cache. */
export async function sweepCachedCopies(): Promise<void> {
  const entries = await readDir(CachesDirectoryPath);
  const copies = entries.filter(({ name }) => name === OUTGOING || name.startsWith(UPLOAD_BODY));
  await Promise.all(copies.map(copy => removeIfPresent(copy.path)));
}
