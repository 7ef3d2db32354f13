import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(__dirname, '../..');

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Runs `executable` in `ROOT` and returns its stdout. On failure, the error message has its stderr. */
export function runCommand(
  executable: string,
  args: string[],
  environment: NodeJS.ProcessEnv = {},
): string {
  return execFileSync(executable, args, {
    cwd: ROOT,
    env: { ...process.env, ...environment },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function runReactNativeCli(args: string[], environment?: NodeJS.ProcessEnv): string {
  return runCommand(join(ROOT, 'node_modules/.bin/react-native'), args, environment);
}
