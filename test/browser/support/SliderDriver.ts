import type { Locator } from '@playwright/test';
import type { Box, Point } from '@semblante/domain';
import type { AppDriver } from '../../../dev/driver/AppDriver';
import { getComparisonSlider } from '../../../dev/driver/projectionSteps';
import { createTouchPair, Touchscreen } from '../../../dev/driver/Touchscreen';
import { decodeGrayscale } from './grayscaleImage';

const PINCH_RADIUS = 25;
const IDLE_FRAME_COUNT = 6;

/** Page object for the comparison slider. A `fraction` is relative to the slider's width. */
export class SliderDriver {
  readonly locator: Locator;
  readonly touchscreen: Touchscreen;
  private readonly app: AppDriver;

  private constructor(app: AppDriver, touchscreen: Touchscreen) {
    this.app = app;
    this.locator = getComparisonSlider(app);
    this.touchscreen = touchscreen;
  }

  /** Resolves after the reveal animation. */
  static async attachToApp(app: AppDriver) {
    const slider = new SliderDriver(app, await Touchscreen.attachToPage(app.page));
    await slider.locator.waitFor();
    await slider.waitForAnimations();
    return slider;
  }

  getElement(name: string) {
    return this.app.page.getByTestId(`comparison-${name}`).last();
  }

  async getBounds(): Promise<Box> {
    return (await this.locator.boundingBox())!;
  }

  async getPagePoint(fraction: number): Promise<Point> {
    const { x, y, width, height } = await this.getBounds();
    return { x: x + width * fraction, y: y + height / 2 };
  }

  async getDividerFraction() {
    const bounds = await this.getBounds();
    const line = (await this.getElement('divider').boundingBox())!;
    return (line.x + line.width / 2 - bounds.x) / bounds.width;
  }

  /** The bounds of the complete after image on the page, including the clipped part. */
  async getImageBounds(): Promise<Box> {
    return (await this.getElement('clip-content').locator('img').first().boundingBox())!;
  }

  /** Maps a box in normalized photo coordinates to the pixels of `captureImage`. */
  async getVisibleRegion(photoBox: Box): Promise<Box> {
    const bounds = await this.getBounds();
    const image = await this.getImageBounds();
    const x = image.x - bounds.x + photoBox.x * image.width;
    const y = image.y - bounds.y + photoBox.y * image.height;
    return {
      x,
      y,
      width: Math.min(photoBox.width * image.width, bounds.width - x - 1),
      height: Math.min(photoBox.height * image.height, bounds.height - y - 1),
    };
  }

  async captureImage() {
    return decodeGrayscale(await this.app.page.screenshot({ clip: await this.getBounds() }));
  }

  /** Reanimated writes inline styles, so this waits for consecutive frames without such a write. */
  waitForAnimations() {
    return this.app.page.evaluate(async requiredFrameCount => {
      let idleFrameCount = 0;
      const observer = new MutationObserver(() => {
        idleFrameCount = 0;
      });
      observer.observe(document.body, { subtree: true, attributeFilter: ['style'] });
      while (idleFrameCount < requiredFrameCount) {
        await new Promise(requestAnimationFrame);
        idleFrameCount += 1;
      }
      observer.disconnect();
    }, IDLE_FRAME_COUNT);
  }

  async pressKey(key: string) {
    await this.locator.press(key);
    await this.waitForAnimations();
  }

  /** Uses the mouse, because Chromium suppresses a touch tap while the previous drag's fling runs. */
  async clickButton(name: string | RegExp) {
    await this.app.getButton(name).click();
    await this.waitForAnimations();
  }

  /** The touch stays active until `releaseTouches`. */
  async holdButton(name: string) {
    const { x, y, width, height } = (await this.app.getButton(name).boundingBox())!;
    await this.touchscreen.startTouches([{ x: x + width / 2, y: y + height / 2 }]);
  }

  async releaseTouches() {
    await this.touchscreen.endTouches();
    await this.waitForAnimations();
  }

  async dragDivider(startFraction: number, endFraction: number, stepCount = 8) {
    await this.touchscreen.startTouches([await this.getPagePoint(startFraction)]);
    await this.touchscreen.moveTouches([await this.getPagePoint(endFraction)], stepCount);
    await this.releaseTouches();
  }

  async pinchImage(factor: number) {
    const center = await this.getPagePoint(0.5);
    await this.touchscreen.startTouches(createTouchPair(center, PINCH_RADIUS));
    await this.touchscreen.moveTouches(createTouchPair(center, PINCH_RADIUS * factor), 4);
    await this.releaseTouches();
  }

  async panImage(translation: Point) {
    const start = await this.getPagePoint(0.5);
    const end = { x: start.x + translation.x, y: start.y + translation.y };
    await this.touchscreen.startTouches(createTouchPair(start, PINCH_RADIUS));
    await this.touchscreen.moveTouches(createTouchPair(end, PINCH_RADIUS), 4);
    await this.releaseTouches();
  }

  async doubleTapImage() {
    const points = [await this.getPagePoint(0.3)];
    // Sent as one batch: a round trip per event could exceed the double-tap timeout under load.
    await Promise.all([
      this.touchscreen.startTouches(points),
      this.touchscreen.endTouches(),
      this.touchscreen.startTouches(points),
      this.touchscreen.endTouches(),
    ]);
    await this.waitForAnimations();
  }
}
