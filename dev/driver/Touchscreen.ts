import type { CDPSession, Page } from '@playwright/test';
import { between, type Point } from '@semblante/domain';

type TouchEventType = 'touchStart' | 'touchMove' | 'touchEnd';

/** Two touches on a horizontal line, each `radius` from `center`. */
export function createTouchPair(center: Point, radius: number): [Point, Point] {
  return [
    { x: center.x - radius, y: center.y },
    { x: center.x + radius, y: center.y },
  ];
}

/** Multi-touch input through CDP, so that Chromium's scrolling and gesture detection apply. */
export class Touchscreen {
  private readonly session: CDPSession;
  private activePoints: Point[] = [];

  private constructor(session: CDPSession) {
    this.session = session;
  }

  static async attachToPage(page: Page): Promise<Touchscreen> {
    return new Touchscreen(await page.context().newCDPSession(page));
  }

  /** `points` lists every active touch, existing ones included. The index is the touch id. */
  startTouches(points: Point[]): Promise<void> {
    return this.dispatchEvent('touchStart', points);
  }

  /** Moves each active touch linearly to the point at its index, in `stepCount` events. */
  async moveTouches(endPoints: Point[], stepCount = 8): Promise<void> {
    const startPoints = this.activePoints;
    for (let step = 1; step <= stepCount; step += 1) {
      const points = endPoints.map((endPoint, index) =>
        between(startPoints[index], endPoint, step / stepCount),
      );
      await this.dispatchEvent('touchMove', points);
    }
  }

  endTouches(): Promise<void> {
    return this.dispatchEvent('touchEnd', []);
  }

  private async dispatchEvent(type: TouchEventType, points: Point[]): Promise<void> {
    this.activePoints = points;
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
