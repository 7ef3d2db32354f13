import type { Locator } from '@playwright/test';
import { PROCEDURES, ZONES, type ProcedureCode, type ZoneCode } from '@semblante/domain';
import type { AppDriver } from './AppDriver';

export function getZonePath(app: AppDriver, zoneCode: ZoneCode): Locator {
  return app.page.getByTestId(`zone-${zoneCode}`).filter({ visible: true });
}

/** Taps inside the zone. The center of its bounding box would miss a curved zone. */
export async function tapZone(app: AppDriver, zoneCode: ZoneCode): Promise<void> {
  const point = await getZonePath(app, zoneCode).evaluate((path: SVGPathElement) => {
    const { x, y, width, height } = path.getBBox();
    const insidePoints: DOMPoint[] = [];
    for (let offsetY = 0; offsetY < height; offsetY++) {
      const candidate = new DOMPoint(x + width / 2, y + offsetY);
      if (path.isPointInFill(candidate)) insidePoints.push(candidate);
    }
    const medianPoint = insidePoints[Math.floor(insidePoints.length / 2)];
    const screenPoint = medianPoint.matrixTransform(path.getScreenCTM()!);
    return { x: screenPoint.x, y: screenPoint.y };
  });
  await app.page.mouse.click(point.x, point.y);
  await app.getHeading(app.t(ZONES[zoneCode].nameKey)).waitFor();
}

/** On Zones: taps the zone, toggles the procedure in its sheet, and closes the sheet. */
export async function selectProcedure(
  app: AppDriver,
  zoneCode: ZoneCode,
  procedureCode: ProcedureCode,
): Promise<void> {
  await tapZone(app, zoneCode);
  const name = app.t(PROCEDURES[procedureCode].nameKey);
  const checkbox = app.page.getByRole('checkbox', { name });
  const wasChecked = await checkbox.isChecked();
  await checkbox.click();
  await app.page.getByRole('checkbox', { name, checked: !wasChecked }).waitFor();
  await app.getDialogButton(app.t('common.done')).click();
  await checkbox.waitFor({ state: 'detached' });
}
