import { relative, resolve } from 'node:path';
import { ROOT } from './project';

// `__prelude__` is a virtual module that Metro generates.
const ALLOWED_FILES = ['index.js', 'App.tsx', 'app.json', '__prelude__'];
const ALLOWED_DIRECTORIES = ['src/', 'domain/src/', 'node_modules/'];
const PROJECT_TEST_FILE = /^(src|domain)\/.*\.test\.tsx?$/;

function isAllowedModule(path: string): boolean {
  if (ALLOWED_FILES.includes(path)) return true;
  if (PROJECT_TEST_FILE.test(path)) return false;
  return ALLOWED_DIRECTORIES.some(directory => path.startsWith(directory));
}

/** Returns the source map `sources` that are neither app source nor a library, relative to `ROOT`. */
export function findForbiddenModules(sources: string[]): string[] {
  return sources
    .map(source => relative(ROOT, resolve(ROOT, source)))
    .filter(path => !isAllowedModule(path));
}
