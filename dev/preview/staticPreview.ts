import express, { Router } from 'express';
import path from 'node:path';
import type { Stack, StackOptions } from '../stack';
import { PREVIEW_BASE_PATH } from './controls';
import { startPreview } from './startPreview';
import { CHECKOUT, createViteConfig, type Mode } from './viteConfig';

function getOutputDirectory(mode: Mode): string {
  return path.join(CHECKOUT, 'build/preview', mode);
}

export async function buildStaticPreview(mode: Mode): Promise<void> {
  const { build, mergeConfig } = await import('vite');
  await build(
    mergeConfig(createViteConfig(mode), {
      base: PREVIEW_BASE_PATH,
      build: { outDir: getOutputDirectory(mode), emptyOutDir: true },
    }),
  );
}

/** Serves the output of `buildStaticPreview(mode)`, for tests and benchmarks. */
export function startStaticPreview(mode: Mode, options?: StackOptions): Promise<Stack> {
  // Cached, so that a reload reads the bundle from disk as an app launch on a phone does.
  const serveFiles = express.static(getOutputDirectory(mode), { maxAge: '1h', immutable: true });
  const middleware = Router().use(PREVIEW_BASE_PATH, serveFiles);
  return startPreview(() => middleware, options);
}
