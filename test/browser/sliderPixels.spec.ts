import type { Box, Size } from '@semblante/domain';
import { expect } from './support/fixtures';
import { findAlignmentOffset, getMeanDifference, negateImage } from './support/grayscaleImage';
import type { SliderDriver } from './support/SliderDriver';
import { test } from './support/sliderFixtures';

/** Allows for the after image's lower resolution and JPEG encoding. The wrong side gives over 30. */
const MAX_MEAN_DIFFERENCE = 4;

/** A region between two fractions of the width, vertically clear of the labels and controls. */
function getRegion({ width, height }: Size, startFraction: number, endFraction: number): Box {
  return {
    x: width * startFraction,
    y: height * 0.35,
    width: width * (endFraction - startFraction),
    height: height * 0.25,
  };
}

async function captureBeforeImage(slider: SliderDriver) {
  await slider.pressKey('End');
  return slider.captureImage();
}

for (const scale of [1, 3]) {
  test(`at ${scale}x, the divider separates the before pixels from the after pixels`, async ({
    slider,
  }) => {
    await slider.pinchImage(scale);
    const before = await captureBeforeImage(slider);

    await slider.dragDivider(0.2, 0.4);

    const actual = await slider.captureImage();
    // The regions exclude the divider line and its shadow.
    const leftDifference = getMeanDifference(actual, before, getRegion(actual, 0, 0.39));
    const rightDifference = getMeanDifference(
      actual,
      negateImage(before),
      getRegion(actual, 0.41, 0.99),
    );
    expect(leftDifference).toBeLessThan(0.1);
    expect(rightDifference).toBeLessThan(MAX_MEAN_DIFFERENCE);
  });
}

for (const { scale, ...viewport } of [
  { width: 320, height: 568, scale: 1 },
  { width: 390, height: 844, scale: 4 },
  { width: 820, height: 1180, scale: 1.7 },
]) {
  test.describe(`at ${viewport.width} points and ${scale}x`, () => {
    test.use({ viewport });

    test('images of different resolutions align to the pixel', async ({ slider }) => {
      await slider.pinchImage(scale);
      const before = await captureBeforeImage(slider);

      await slider.dragDivider(0.3, 0.213);

      const actual = await slider.captureImage();
      const offset = findAlignmentOffset(actual, negateImage(before), getRegion(actual, 0.3, 0.9));
      expect(offset).toEqual({ x: 0, y: 0 });
    });
  });
}

test('the hold button shows the complete before image only while it is held', async ({
  slider,
}) => {
  const before = await captureBeforeImage(slider);
  await slider.pressKey('Home');
  const getDifferenceFromBefore = async () =>
    getMeanDifference(await slider.captureImage(), before, getRegion(before, 0, 0.99));

  await slider.holdButton('Hold to see the before');
  await expect.poll(getDifferenceFromBefore).toBeLessThan(0.1);
  await slider.releaseTouches();
  await expect.poll(getDifferenceFromBefore).toBeGreaterThan(30);
});

test.describe('the simulation label', () => {
  test('is shown when zoom moves the watermark out of view', async ({ slider }) => {
    await slider.pinchImage(3);

    await expect(slider.getElement('label-simulation')).toHaveCSS('opacity', '1');
    await expect(slider.getElement('label-simulation')).toBeInViewport({ ratio: 1 });
  });

  test('is shown when the divider clips the watermark', async ({ slider }) => {
    await slider.dragDivider(0.8, 0.9);

    await expect(slider.getElement('label-simulation')).toHaveCSS('opacity', '1');
  });

  test('is hidden when only the before image is visible', async ({ slider }) => {
    await slider.pressKey('End');

    await expect(slider.getElement('label-simulation')).toHaveCSS('opacity', '0');
  });
});

test('a side label fades out when its side closes', async ({ slider }) => {
  await slider.pressKey('Home');

  await expect(slider.getElement('label-before')).toHaveCSS('opacity', '0');
  await expect(slider.getElement('label-after')).toHaveCSS('opacity', '1');
});
