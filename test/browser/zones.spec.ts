import { ZONE_CODES, type Session } from '@semblante/domain';
import type { AppDriver } from '../../dev/driver/AppDriver';
import { captureAllAngles } from '../../dev/driver/captureSteps';
import { openTestPatient } from '../../dev/driver/patientSteps';
import { openCapturedDraft } from '../../dev/driver/projectionSteps';
import { Touchscreen } from '../../dev/driver/Touchscreen';
import { getZonePath, selectProcedure, tapZone } from '../../dev/driver/zoneSteps';
import { zoneStyles } from '../../src/config/zones';
import { expect, test } from './support/fixtures';

async function dragRotateView(app: AppDriver, deltaX: number) {
  const bounds = (await app.page.getByTestId('rotate-view').boundingBox())!;
  const start = { x: bounds.x + (bounds.width - deltaX) / 2, y: bounds.y + bounds.height / 2 };
  const touchscreen = await Touchscreen.attachToPage(app.page);
  await touchscreen.startTouches([start]);
  await touchscreen.moveTouches([{ x: start.x + deltaX, y: start.y }]);
  await touchscreen.endTouches();
}

/** Returns the labels of the photos whose layer is not fully transparent. */
function getVisiblePhotoLabels(app: AppDriver) {
  return app.page
    .getByTestId('rotate-layer')
    .evaluateAll(layers =>
      layers
        .filter(layer => getComputedStyle(layer).opacity !== '0')
        .map(layer => layer.querySelector('img')?.alt),
    );
}

async function getTintedZoneCodes(app: AppDriver) {
  const tintedPaths = app.page.locator(`path[fill="${zoneStyles.selected.fill}"]`);
  const testIds = await tintedPaths.evaluateAll(paths => paths.map(path => path.dataset.testid));
  return ZONE_CODES.filter(code => testIds.includes(`zone-${code}`));
}

test('acceptance 5: Five-angle capture', async ({ app, account, page }) => {
  await openTestPatient(app, account);

  await captureAllAngles(app);

  await expect(app.getHeading('Zones')).toBeVisible();
  await expect(page.getByTestId(/^zone-/).filter({ visible: true })).toHaveCount(26);

  await page.getByRole('switch', { name: '3D view' }).click();
  await dragRotateView(app, 240);
  await expect.poll(() => getVisiblePhotoLabels(app)).toEqual(['Right profile']);
  for (const label of ['Right three-quarter', 'Frontal', 'Left three-quarter', 'Left profile']) {
    await dragRotateView(app, -88);
    await expect.poll(() => getVisiblePhotoLabels(app)).toEqual([label]);
  }
});

test.describe('with a captured draft', () => {
  let sessionId: string;

  test.beforeEach(async ({ app, account }) => {
    sessionId = await openCapturedDraft(app, account);
  });

  test('acceptance 6: Paired selection', async ({ app, account }) => {
    await selectProcedure(app, 'malarLeft', 'volumeFiller');

    expect(await getTintedZoneCodes(app)).toEqual(['malarLeft', 'malarRight']);

    await app.getButton('Save session').click();
    await expect(async () => {
      const { data: session } = await account.http.get<Session>(`/sessions/${sessionId}`);
      expect(session.selections).toMatchObject([
        { zoneCode: 'malarLeft', procedureCode: 'volumeFiller' },
        { zoneCode: 'malarRight', procedureCode: 'volumeFiller' },
      ]);
    }).toPass();
  });

  test('a tap within the hit slop opens the nearest zone', async ({ app, page }) => {
    const bounds = (await getZonePath(app, 'submental').boundingBox())!;

    await page.touchscreen.tap(bounds.x + bounds.width / 2, bounds.y + bounds.height + 15);

    await expect(app.getHeading('Submental (double chin)')).toBeVisible();
    await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(2);
  });

  test('the photo scrolls to keep the tapped zone above its sheet', async ({ app }) => {
    await tapZone(app, 'chin');

    await expect(async () => {
      const zoneBounds = (await getZonePath(app, 'chin').boundingBox())!;
      const titleBounds = (await app.getHeading('Chin').boundingBox())!;
      expect(zoneBounds.y + zoneBounds.height).toBeLessThan(titleBounds.y);
    }).toPass();
  });
});
