import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import ts from 'typescript';
import { findNonWorkletCalls } from './native/findNonWorkletCalls';
import { type Platform, PLATFORMS, ROOT, runCommand, runReactNativeCli } from './native/project';

interface PackageJson {
  dependencies: Record<string, string>;
  codegenConfig?: { name: string };
}

interface AutolinkingConfig {
  project: { ios?: { xcodeProject: { name: string } }; android?: { applicationId: string } };
  dependencies: Partial<Record<string, { platforms: Record<Platform, object | null> }>>;
}

function getPackageDirectory(packageName: string): string {
  return join(ROOT, 'node_modules', packageName);
}

function readPackageJson(directory: string): PackageJson {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

function listPathsRecursively(directory: string): string[] {
  const relativePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  return relativePaths.map(relativePath => join(directory, relativePath));
}

function hasNativeCode(packageName: string): boolean {
  return PLATFORMS.some(platform => existsSync(join(getPackageDirectory(packageName), platform)));
}

function checkAutolinking(packageNames: string[]): void {
  const { project, dependencies }: AutolinkingConfig = JSON.parse(runReactNativeCli(['config']));
  assert.match(project.ios?.xcodeProject.name ?? '', /^Semblante\.(xcodeproj|xcworkspace)$/);
  assert.equal(project.android?.applicationId, 'app.semblante');
  for (const packageName of packageNames) {
    for (const platform of PLATFORMS) {
      const linkConfig = dependencies[packageName]?.platforms[platform];
      assert.ok(linkConfig, `${packageName} is not autolinked on ${platform}`);
    }
  }
  console.log(`autolinking: ${packageNames.length} libraries on both platforms`);
}

function checkCodegen(packageNames: string[], platform: Platform): void {
  const outputDirectory = join(ROOT, 'build/codegen', platform);
  rmSync(outputDirectory, { recursive: true, force: true });
  // Without `--forceOutputPath`, which `react-native codegen` does not accept, the Android run
  // writes React Native's own spec into node_modules.
  runCommand(process.execPath, [
    require.resolve('react-native/scripts/generate-codegen-artifacts.js'),
    `--path=${ROOT}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
    '--forceOutputPath',
  ]);

  const generatedFileNames = listPathsRecursively(outputDirectory).map(path => basename(path));
  const specNames = packageNames
    .map(packageName => readPackageJson(getPackageDirectory(packageName)).codegenConfig?.name)
    .filter(specName => specName !== undefined);
  for (const specName of specNames) {
    const headerName = `${specName}.h`;
    assert.ok(generatedFileNames.includes(headerName), `${outputDirectory} has no ${headerName}`);
  }
  console.log(`codegen: ${specNames.length} specs for ${platform}`);
}

function checkPackagesUnmodified(packageNames: string[], sinceMs: number): void {
  const modifiedPaths = packageNames
    .flatMap(packageName => listPathsRecursively(getPackageDirectory(packageName)))
    .filter(path => statSync(path).mtimeMs >= sinceMs);
  assert.ok(modifiedPaths.length === 0, `Codegen modified:\n${modifiedPaths.join('\n')}`);
  console.log('node_modules: unmodified');
}

function checkWorklets(): void {
  const { config } = ts.readConfigFile(join(ROOT, 'tsconfig.json'), ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, ROOT);
  const calls = findNonWorkletCalls(ts.createProgram(fileNames, options));
  assert.ok(calls.length === 0, `Worklets call non-worklet functions:\n${calls.join('\n')}`);
  console.log('worklets: no call to a non-worklet function');
}

const startTimeMs = Date.now();
const nativePackageNames = Object.keys(readPackageJson(ROOT).dependencies).filter(hasNativeCode);
checkAutolinking(nativePackageNames);
for (const platform of PLATFORMS) checkCodegen(nativePackageNames, platform);
checkPackagesUnmodified(['react-native', ...nativePackageNames], startTimeMs);
checkWorklets();
