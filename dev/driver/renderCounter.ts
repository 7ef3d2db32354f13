import type { Page } from '@playwright/test';

interface Fiber {
  type: unknown;
  memoizedProps: object;
  child: Fiber | null;
  sibling: Fiber | null;
}

interface RenderCounts {
  commits: number;
  camera: number;
  screen: number;
}

declare global {
  interface Window {
    renderCounts: RenderCounts;
  }
}

/**
 * Counts renders through the React DevTools hook; call it before the page loads. The production
 * build minifies component names, so each component is identified by a prop that only it has.
 */
export async function installRenderCounter(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const components = [
      { name: 'camera', uniqueProp: 'onFaces' },
      { name: 'screen', uniqueProp: 'retakeAngle' },
    ] as const;
    // Each render gives the component's child a new props object.
    const seenChildProps = new WeakSet<object>();
    window.renderCounts = { commits: 0, camera: 0, screen: 0 };

    const devToolsHook = {
      supportsFiber: true,
      inject(): void {},
      onCommitFiberRoot(_rendererId: unknown, root: { current: Fiber }): void {
        window.renderCounts.commits += 1;
        this.visitFiber(root.current);
      },
      visitFiber({ type, memoizedProps, child, sibling }: Fiber): void {
        if (child) this.visitFiber(child);
        if (sibling) this.visitFiber(sibling);
        if (typeof type !== 'function' || !child) return;
        const component = components.find(({ uniqueProp }) => uniqueProp in memoizedProps);
        if (!component || seenChildProps.has(child.memoizedProps)) return;
        seenChildProps.add(child.memoizedProps);
        window.renderCounts[component.name] += 1;
      },
    };
    Object.assign(window, { __REACT_DEVTOOLS_GLOBAL_HOOK__: devToolsHook });
  });
}

export function getReactCommitCount(page: Page): Promise<number> {
  return page.evaluate(() => window.renderCounts.commits);
}

/** Throws if a component's mount was not counted, since a zero would then prove nothing. */
export async function getRenderCounts(page: Page): Promise<RenderCounts> {
  const counts = await page.evaluate(() => window.renderCounts);
  if (counts.camera === 0 || counts.screen === 0) {
    throw new Error(`Expected at least one render of each component: ${JSON.stringify(counts)}`);
  }
  return counts;
}
