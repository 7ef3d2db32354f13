import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';
import { findForbiddenModules } from './native/findForbiddenModules';
import { type Platform, PLATFORMS, ROOT, runCommand, runReactNativeCli } from './native/project';

const API_URL = process.env.SEMBLANTE_API_URL ?? 'https://api.example.com';
const HOST_PLATFORM = `${process.platform}-${process.arch}`;
const HERMESC_DIRECTORIES: Partial<Record<string, string>> = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
};

/** Runs Metro with the flags that Xcode and Gradle pass for a release. Returns the bundle's path. */
function buildBundle(platform: Platform): string {
  const outputDirectory = join(ROOT, 'build', platform);
  const bundlePath = join(outputDirectory, 'index.js');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  runReactNativeCli(
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${outputDirectory}`,
    ],
    { SEMBLANTE_API_URL: API_URL },
  );
  return bundlePath;
}

function checkBundleContents(bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const forbiddenModules = findForbiddenModules(sources);
  if (forbiddenModules.length > 0) {
    throw new Error(`${bundlePath} contains forbidden modules:\n${forbiddenModules.join('\n')}`);
  }
  if (!readFileSync(bundlePath, 'utf8').includes(`apiUrl: ${JSON.stringify(API_URL)}`)) {
    throw new Error(`SEMBLANTE_API_URL=${API_URL} was not inlined into ${bundlePath}`);
  }
  console.log(`${relative(ROOT, bundlePath)}: ${sources.length} modules, none from dev/ or test/`);
}

function compileBytecode(bundlePath: string): void {
  const hermescDirectory = HERMESC_DIRECTORIES[HOST_PLATFORM];
  if (!hermescDirectory) {
    console.warn(`Bytecode was not compiled: hermes-compiler has no binary for ${HOST_PLATFORM}`);
    return;
  }
  const hermescPath = require.resolve(`hermes-compiler/hermesc/${hermescDirectory}/hermesc`);
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  runCommand(hermescPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  const sizeMb = statSync(bytecodePath).size / 1e6;
  console.log(`${relative(ROOT, bytecodePath)}: ${sizeMb.toFixed(1)} MB`);
}

try {
  for (const platform of PLATFORMS) {
    const bundlePath = buildBundle(platform);
    checkBundleContents(bundlePath);
    compileBytecode(bundlePath);
  }
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
