import { relative } from 'node:path';
import ts from 'typescript';
import { ROOT } from './project';

// The worklets Babel plugin converts these hooks' callbacks without a 'worklet' directive.
const WORKLET_HOOKS = [
  'useAnimatedProps',
  'useAnimatedReaction',
  'useAnimatedStyle',
  'useDerivedValue',
];
// JavaScript built-ins and these libraries are available in the UI runtime.
const UI_RUNTIME_LIBRARY =
  /node_modules\/(typescript|react-native-(reanimated|worklets|gesture-handler))\//;

function hasWorkletDirective(body: ts.Node | undefined): boolean {
  if (!body || !ts.isBlock(body)) return false;
  return body.statements[0]?.getText() === "'worklet';";
}

function isWorklet(node: ts.Node): boolean {
  if (!ts.isFunctionLike(node) || !('body' in node)) return false;
  if (hasWorkletDirective(node.body)) return true;
  return (
    ts.isCallExpression(node.parent) && WORKLET_HOOKS.includes(node.parent.expression.getText())
  );
}

function listCallsInWorklets(sourceFile: ts.SourceFile): ts.CallExpression[] {
  const calls: ts.CallExpression[] = [];
  function visitNode(node: ts.Node): void {
    if (ts.isCallExpression(node) && ts.findAncestor(node, isWorklet)) calls.push(node);
    node.forEachChild(visitNode);
  }
  visitNode(sourceFile);
  return calls;
}

function formatCall(call: ts.CallExpression): string {
  const sourceFile = call.getSourceFile();
  const { line } = sourceFile.getLineAndCharacterOfPosition(call.getStart());
  return `${relative(ROOT, sourceFile.fileName)}:${line + 1}: ${call.expression.getText()}()`;
}

/**
 * Lists the calls from a worklet to a function that is not one. On a phone such a call crashes the
 * UI thread; Jest and Chromium have a single runtime, so it succeeds there.
 */
export function findNonWorkletCalls(program: ts.Program): string[] {
  const typeChecker = program.getTypeChecker();

  function isCallableOnUiThread(call: ts.CallExpression): boolean {
    const declaration = typeChecker.getResolvedSignature(call)?.declaration;
    if (!declaration) return false;
    return isWorklet(declaration) || UI_RUNTIME_LIBRARY.test(declaration.getSourceFile().fileName);
  }

  return program
    .getSourceFiles()
    .filter(sourceFile => !sourceFile.fileName.includes('/node_modules/'))
    .flatMap(listCallsInWorklets)
    .filter(call => !isCallableOnUiThread(call))
    .map(formatCall);
}
