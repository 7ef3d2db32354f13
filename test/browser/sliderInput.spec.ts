import type { CDPSession } from '@playwright/test';
import { boundsOf, zonePolygons } from '@semblante/domain';
import { performLongDrag } from '../../bench/slider/longDrag';
import { getReactCommitCount } from '../../dev/driver/renderCounter';
import frontal from '../../dev/samplePatient/frontal.json';
import { expect } from './support/fixtures';
import { test } from './support/sliderFixtures';

async function getLayoutCount(session: CDPSession) {
  const { metrics } = await session.send('Performance.getMetrics');
  return metrics.find(({ name }) => name === 'LayoutCount')!.value;
}

test('a 300-move drag causes no React commit and no layout', async ({ app, slider }) => {
  const session = await app.page.context().newCDPSession(app.page);
  await session.send('Performance.enable');
  const center = await slider.getPagePoint(0.5);
  const initialCommitCount = await getReactCommitCount(app.page);
  const initialLayoutCount = await getLayoutCount(session);
  expect(initialCommitCount, 'the commit counter is installed').toBeGreaterThan(0);

  await performLongDrag(slider.touchscreen, center, 156);
  await slider.releaseTouches();

  expect(await slider.getDividerFraction()).toBeCloseTo(0.7);
  expect(await getReactCommitCount(app.page)).toBe(initialCommitCount);
  expect(await getLayoutCount(session)).toBe(initialLayoutCount);
});

for (const { endFraction, expected } of [
  { endFraction: 0.02, expected: 0 },
  { endFraction: 0.98, expected: 1 },
]) {
  test(`a fast drag to ${endFraction} of the width ends at exactly ${expected}`, async ({
    slider,
  }) => {
    await slider.dragDivider(0.5, endFraction, 2);

    expect(await slider.getDividerFraction()).toBe(expected);
  });
}

test('the 48-point handle stays on screen at the edge', async ({ slider }) => {
  await slider.pressKey('Home');

  expect(await slider.getElement('handle').boundingBox()).toMatchObject({
    x: 20,
    width: 48,
    height: 48,
  });
});

for (const { factor, expectedScale } of [
  { factor: 2, expectedScale: 2 },
  { factor: 6, expectedScale: 4 },
]) {
  test(`a ${factor}x pinch zooms to ${expectedScale}x`, async ({ slider }) => {
    const initial = await slider.getImageBounds();

    await slider.pinchImage(factor);

    const actual = await slider.getImageBounds();
    expect(actual.width / initial.width).toBeCloseTo(expectedScale);
  });
}

test('two fingers pan the image without moving the divider', async ({ slider }) => {
  await slider.pinchImage(3);
  const initial = await slider.getImageBounds();

  await slider.panImage({ x: 60, y: -40 });

  const actual = await slider.getImageBounds();
  expect(actual.x - initial.x).toBeCloseTo(60);
  expect(actual.y - initial.y).toBeCloseTo(-40);
  expect(await slider.getDividerFraction()).toBe(0.5);
});

for (const { initialScale, expectedScale } of [
  { initialScale: 1, expectedScale: 2.5 },
  { initialScale: 3, expectedScale: 1 },
]) {
  test(`a double tap at ${initialScale}x zooms to ${expectedScale}x`, async ({ slider }) => {
    const unzoomed = await slider.getImageBounds();
    await slider.pinchImage(initialScale);

    await slider.doubleTapImage();

    const actual = await slider.getImageBounds();
    expect(actual.width / unzoomed.width).toBeCloseTo(expectedScale);
  });
}

test('a zone chip zooms in with the divider through the zone', async ({ slider }) => {
  const lips = boundsOf(zonePolygons(frontal.contours, frontal)!.lips);
  const unzoomed = await slider.getImageBounds();
  await slider.pressKey('Home');

  await slider.clickButton('Zoom to Lips');

  const image = await slider.getImageBounds();
  const dividerPoint = await slider.getPagePoint(await slider.getDividerFraction());
  const lipsCenterX = image.x + (lips.x + lips.width / 2) * image.width;
  expect(image.width / unzoomed.width).toBeGreaterThan(2);
  expect(dividerPoint.x).toBeCloseTo(lipsCenterX, 0);
});

test('Regenerate keeps the divider and the zoom', async ({ slider }) => {
  const afterImage = slider.getElement('clip-content').locator('img').first();
  await slider.pinchImage(2);
  await slider.dragDivider(0.4, 0.3);
  const initialSource = (await afterImage.getAttribute('src'))!;
  const initialBounds = await slider.getImageBounds();

  await slider.clickButton(/^Regenerate/);
  await expect(afterImage).not.toHaveAttribute('src', initialSource);
  await slider.waitForAnimations();

  expect(await slider.getDividerFraction()).toBeCloseTo(0.3);
  expect(await slider.getImageBounds()).toEqual(initialBounds);
});

for (const { key, expected } of [
  { key: 'ArrowRight', expected: '55% before, 45% after' },
  { key: 'ArrowLeft', expected: '45% before, 55% after' },
  { key: 'Home', expected: '0% before, 100% after' },
  { key: 'End', expected: '100% before, 0% after' },
]) {
  test(`${key} sets the value to "${expected}"`, async ({ slider }) => {
    await slider.locator.press(key);

    await expect(slider.locator).toHaveAttribute('aria-valuetext', expected);
  });
}

test('presentation mode exits on a long press, not on a tap', async ({ app, slider }) => {
  await slider.clickButton('Present to the patient');

  await slider.clickButton('Hold to exit');
  await expect(app.getButton('Hold to exit')).toBeVisible();

  await slider.holdButton('Hold to exit');
  await expect(app.getButton('Hold to exit')).toBeHidden();
  await slider.releaseTouches();
  await expect(app.getButton('Save session')).toBeVisible();
});
