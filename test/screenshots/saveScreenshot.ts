import { expect, test, type Page } from '@playwright/test';
import axe from 'axe-core';
import path from 'node:path';
import { CHECKOUT } from '../../dev/preview/viteConfig';
import { size } from '../../src/config/theme';

const OUTPUT_DIRECTORY = path.join(CHECKOUT, 'build/screenshots');
/** Covers the longest entrance animation, which is the slider's reveal. */
const ANIMATION_DELAY_MS = 1500;
const CONTROL_SELECTOR = ['button', 'checkbox', 'radio', 'switch', 'tab', 'slider']
  .map(role => `[role=${role}]`)
  .join();

async function findSeriousViolations(page: Page) {
  await page.evaluate(axe.source);
  const results = await page.evaluate<axe.AxeResults>('axe.run({ exclude: "#panel" })');
  return results.violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

async function findUndersizedControls(page: Page) {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map(element => ({
        label: element.ariaLabel ?? element.textContent,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return controls.filter(({ width, height }) => width < size.touch || height < size.touch);
}

/** Writes `<project>/<name>.png`, then checks the page's accessibility and touch target sizes. */
export async function saveScreenshot(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_DELAY_MS);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`),
    style: '#panel { display: none }',
    animations: 'disabled',
  });
  expect.soft(await findSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
  expect.soft(await findUndersizedControls(page), `undersized controls in ${name}`).toEqual([]);
}
