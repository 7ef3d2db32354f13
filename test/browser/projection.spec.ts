import { boundsOf, watermarkBox, zonePolygons } from '@semblante/domain';
import { generateProjection, openDraftWithSelection } from '../../dev/driver/projectionSteps';
import frontal from '../../dev/samplePatient/frontal.json';
import { exportImage, fetchComposite } from './support/downloads';
import { expect, test } from './support/fixtures';
import { getMeanDifference } from './support/grayscaleImage';
import { SliderDriver } from './support/SliderDriver';

let sessionId: string;

test.beforeEach(async ({ app, account }) => {
  sessionId = await openDraftWithSelection(app, account);
});

test('acceptance 7: Offline generation', async ({ app, page, context }) => {
  await context.setOffline(true);
  const postedUrls: string[] = [];
  page.on('request', request => {
    if (request.method() === 'POST') postedUrls.push(request.url());
  });

  await app.getButton('Generate').tap();

  await expect(app.getHeading('Connect to generate')).toBeVisible();
  await app.getButton('Back').tap();
  await app.getButton('Back').tap();
  await expect(page.getByTestId('session-row')).toContainText('Draft');
  expect(postedUrls).toEqual([]);
});

test('acceptance 8: Generation and comparison', async ({ app }) => {
  const { lips, forehead } = zonePolygons(frontal.contours, frontal)!;

  await generateProjection(app);

  const slider = await SliderDriver.attachToApp(app);
  // Hides the overlay label, so that the watermark assertion reads the image's own pixels.
  await slider
    .getElement('label-simulation')
    .evaluate(label => label.style.setProperty('visibility', 'hidden'));
  await slider.dragDivider(0.5, 1);
  const before = await slider.captureImage();
  await slider.dragDivider(0.5, 0);
  const after = await slider.captureImage();
  const watermarkRegion = await slider.getVisibleRegion(watermarkBox(frontal));
  const lipsRegion = await slider.getVisibleRegion(boundsOf(lips));
  const foreheadRegion = await slider.getVisibleRegion(boundsOf(forehead));
  expect(getMeanDifference(before, after, watermarkRegion)).toBeGreaterThan(20);
  expect(getMeanDifference(before, after, lipsRegion)).toBeGreaterThan(2);
  expect(getMeanDifference(before, after, foreheadRegion)).toBeLessThan(1);
});

test('acceptance 9: Model refusal', async ({ app, account, stack }) => {
  stack.retoucher.behaviour = 'refuse';

  await app.getButton('Generate').tap();

  await expect(
    app.getHeading('Could not generate this projection; adjust selections'),
  ).toBeVisible();
  const response = await account.http.get(`/sessions/${sessionId}`);
  expect(response.data.status).toBe('refused');
});

for (const action of ['Share', 'Save to photos']) {
  test(`${action} exports the composite offline`, async ({ app, account, context }) => {
    await generateProjection(app);
    await context.setOffline(true);

    const exportedImage = await exportImage(app, new RegExp(`^${action}`));

    expect(exportedImage.equals(await fetchComposite(account, sessionId))).toBe(true);
  });
}
