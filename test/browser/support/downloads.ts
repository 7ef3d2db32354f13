import { readFile } from 'node:fs/promises';
import type { AppDriver } from '../../../dev/driver/AppDriver';
import type { SeededAccount } from '../../../dev/sampleAccount/seedAccount';

/** Taps `buttonName` and returns the file. The preview's share sheet and photo library download it. */
export async function exportImage(app: AppDriver, buttonName: string | RegExp) {
  const downloadPromise = app.page.waitForEvent('download');
  await app.getButton(buttonName).tap();
  const download = await downloadPromise;
  return readFile(await download.path());
}

/** The watermarked before/after composite that the server stores for `sessionId`. */
export async function fetchComposite({ http }: SeededAccount, sessionId: string) {
  const { data: session } = await http.get(`/sessions/${sessionId}`);
  const response = await http.get(session.projection.comparisonUrl, {
    responseType: 'arraybuffer',
  });
  return Buffer.from(response.data);
}
