import { join } from 'node:path';
import ts from 'typescript';
import { findNonWorkletCalls } from './findNonWorkletCalls';
import { ROOT } from './project';

const DECLARATIONS = "function runPlain() {} function runWorklet() { 'worklet'; }";

function findCallsInSource(sourceText: string): string[] {
  const fileName = join(ROOT, 'example.ts');
  const options = { noLib: true, types: [] };
  const host = {
    ...ts.createCompilerHost(options),
    getSourceFile: () =>
      ts.createSourceFile(fileName, `${DECLARATIONS}\n${sourceText}`, ts.ScriptTarget.Latest),
  };
  return findNonWorkletCalls(ts.createProgram([fileName], options, host));
}

test.each([
  ['a function with the directive', "function onUpdate() { 'worklet'; runPlain(); }"],
  ['a callback nested in a worklet', "function onUpdate() { 'worklet'; return () => runPlain(); }"],
  ['an animated style', 'useAnimatedStyle(() => runPlain());'],
])('reports a non-worklet call in %s', (_description, sourceText) => {
  expect(findCallsInSource(sourceText)).toEqual(['example.ts:2: runPlain()']);
});

test.each([
  ['a call from a worklet to a worklet', "function onUpdate() { 'worklet'; runWorklet(); }"],
  ['a call outside a worklet', 'function onPress() { runPlain(); }'],
])('allows %s', (_description, sourceText) => {
  expect(findCallsInSource(sourceText)).toEqual([]);
});
