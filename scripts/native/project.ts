import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(__dirname, '../..');

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Runs a tool and returns what it printed. If it fails, the error holds its complaint. */
export const run = (tool: string, args: string[], settings: NodeJS.ProcessEnv = {}): string =>
  execFileSync(tool, args, {
    cwd: ROOT,
    env: { ...process.env, ...settings },
    encoding: 'utf8',
    stdio: 'pipe',
  });

export const reactNative = (args: string[], settings?: NodeJS.ProcessEnv): string =>
  run(join(ROOT, 'node_modules/.bin/react-native'), args, settings);
