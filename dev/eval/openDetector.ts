import { chromium } from '@playwright/test';
import path from 'node:path';
import type { Rolldown } from 'vite';
import { launchOptions } from '../chromium';

// Never reached: every request is answered from memory.
const ORIGIN = 'https://detector.localhost';
const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

export interface HeadlessDetector {
  detect(picture: Buffer, options?: { contours: boolean }): ReturnType<Window['detectPicture']>;
  close(): Promise<void>;
}

async function buildPage(): Promise<Map<string, Buffer>> {
  const { build } = await import('vite');
  const { output } = (await build({
    configFile: false,
    logLevel: 'error',
    build: {
      write: false,
      rolldownOptions: { input: path.join(__dirname, 'page.ts') },
    },
  })) as Rolldown.RolldownOutput;
  const files = output.map(
    file => [`/${file.fileName}`, Buffer.from('code' in file ? file.code : file.source)] as const,
  );
  const html = `<!doctype html><script type="module" src="/${output[0].fileName}"></script>`;
  return new Map([...files, ['/index.html', Buffer.from(html)]]);
}

/** The browser detector in a headless Chromium, for use from Node. It needs no server. */
export async function openDetector(): Promise<HeadlessDetector> {
  const files = await buildPage();
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage();
  await page.route('**', route => {
    const name = route.request().url().replace(ORIGIN, '');
    const body = files.get(name);
    const contentType = CONTENT_TYPES[path.extname(name)];
    return body ? route.fulfill({ body, contentType }) : route.abort();
  });
  await page.goto(`${ORIGIN}/index.html`);

  return {
    detect: (picture, options = { contours: true }) =>
      page.evaluate(args => window.detectPicture(...args), [
        `data:;base64,${picture.toString('base64')}`,
        options,
      ] as const),
    close: () => browser.close(),
  };
}
