import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { launchOptions, PHONE_VIEWPORT } from '../chromium';
import type { Stack } from '../stack';

function hasDisplay(): boolean {
  const { DISPLAY, WAYLAND_DISPLAY } = process.env;
  return process.platform !== 'linux' || Boolean(DISPLAY || WAYLAND_DISPLAY);
}

/** Opens `stack.origin` in a phone-sized window. Resolves when Chromium exits with code 0. */
export async function launchChromium(stack: Stack): Promise<void> {
  if (!hasDisplay())
    throw new Error('Cannot open Chromium: DISPLAY and WAYLAND_DISPLAY are unset.');
  const { executablePath, args } = launchOptions(stack.spkiHash);
  const chromium = spawn(
    executablePath,
    [
      ...args,
      `--user-data-dir=${path.join(stack.stateDirectory, 'chromium')}`,
      `--window-size=${PHONE_VIEWPORT.width},${PHONE_VIEWPORT.height}`,
      `--app=${stack.origin}`,
    ],
    { stdio: 'ignore' },
  );
  process.once('exit', () => chromium.kill());
  const [exitCode] = await once(chromium, 'exit');
  if (exitCode) throw new Error(`Chromium exited with code ${exitCode}.`);
}
