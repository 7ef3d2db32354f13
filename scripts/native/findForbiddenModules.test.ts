import { join } from 'node:path';
import { findForbiddenModules } from './findForbiddenModules';
import { ROOT } from './project';

test.each([
  'index.js',
  'App.tsx',
  'src/config/theme.ts',
  'domain/src/limits.ts',
  'node_modules/axios/lib/dev/index.js',
])('allows %s in a bundle', path => {
  expect(findForbiddenModules([join(ROOT, path)])).toEqual([]);
});

test("allows Metro's virtual prelude module", () => {
  expect(findForbiddenModules(['__prelude__'])).toEqual([]);
});

test.each([
  'dev/retoucher/index.ts',
  'test/support/memoryServices.ts',
  'server/src/app.ts',
  'server/node_modules/knex/knex.js',
  'bench/main.ts',
  'src/store/queue.test.ts',
  '../other-project/src/index.js',
])('forbids %s in a bundle', path => {
  expect(findForbiddenModules([join(ROOT, path)])).toEqual([path]);
});
