import type { Page } from '@playwright/test';
import { ANGLES, LIMITS, YAW_WINDOWS, type Angle } from '@semblante/domain';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { blankDraft } from '../../src/store/drafts/draft';
import type { Draft, KeptShot } from '../../src/store/drafts/slice';
import { shotFiles } from '../../src/store/pictures/paths';
import { encode } from '../../src/store/storage/format';
import { keyOf } from '../../src/store/storage/keys';
import frontalFace from '../samplePatient/frontal.json';
import type { AppDriver } from './AppDriver';

/** Reads the practitioner id from the tokens that `createBrowserServices` stores. */
export async function getSignedInAccountId(page: Page): Promise<string> {
  const storedTokens = await page.evaluate(() => localStorage.getItem('tokens'));
  if (!storedTokens) throw new Error('localStorage has no "tokens" entry: call app.signIn first');
  return JSON.parse(storedTokens).practitionerId;
}

export function writeStorageEntries(page: Page, entries: [string, string][]): Promise<void> {
  return page.evaluate(pairs => {
    for (const [key, value] of pairs) localStorage.setItem(key, value);
  }, entries);
}

/** Writes `jpeg` to the IndexedDB object store that `openBrowserFiles` reads at page load. */
function writeImageFile(page: Page, filePath: string, jpeg: Buffer): Promise<void> {
  return page.evaluate(
    ({ key, base64 }) =>
      new Promise<void>((resolve, reject) => {
        const bytes = Uint8Array.from(atob(base64), character => character.charCodeAt(0));
        const openRequest = indexedDB.open('semblante');
        openRequest.onerror = () => reject(openRequest.error);
        openRequest.onsuccess = () => {
          const transaction = openRequest.result.transaction('files', 'readwrite');
          transaction.objectStore('files').put(new Blob([bytes], { type: 'image/jpeg' }), key);
          transaction.onerror = () => reject(transaction.error);
          transaction.oncomplete = () => resolve();
        };
      }),
    { key: filePath, base64: jpeg.toString('base64') },
  );
}

function readSamplePhoto(yawDeg: number): Promise<Buffer> {
  const sign = yawDeg < 0 ? 'm' : 'p';
  const degrees = String(Math.abs(yawDeg)).padStart(3, '0');
  return readFile(path.join(__dirname, `../samplePatient/yaw_${sign}${degrees}.jpg`));
}

function createSampleShot(accountId: string, sessionId: string, angle: Angle): KeptShot {
  const id = randomUUID();
  const isFrontal = angle === 'frontal';
  return {
    id,
    angle,
    width: frontalFace.width,
    height: frontalFace.height,
    yawDeg: YAW_WINDOWS[angle].ideal,
    faceBox: isFrontal ? frontalFace.faceBox : null,
    contours: isFrontal ? frontalFace.contours : null,
    files: shotFiles(accountId, sessionId, id),
  };
}

/**
 * Writes a five-angle draft of the sample patient into the signed-in page's storage, then reloads
 * to the Patients screen. Returns the session id.
 */
export async function seedCapturedDraft(app: AppDriver, patientId: string): Promise<string> {
  const { page } = app;
  const accountId = await getSignedInAccountId(page);
  const sessionId = randomUUID();
  const draft: Draft = {
    ...blankDraft(sessionId, patientId, new Date().toISOString()),
    shots: ANGLES.map(angle => createSampleShot(accountId, sessionId, angle)),
  };

  for (const { angle, files } of draft.shots) {
    const photo = await readSamplePhoto(YAW_WINDOWS[angle].ideal);
    const thumbnail = await sharp(photo).resize({ height: LIMITS.thumbnailLongSide }).toBuffer();
    await writeImageFile(page, files.photo, photo);
    await writeImageFile(page, files.thumbnail, thumbnail);
  }
  await writeStorageEntries(page, [[keyOf(accountId, 'drafts', draft), encode(draft)]]);

  await page.reload();
  await app.getHeading(app.t('patients.title')).waitFor();
  return sessionId;
}
