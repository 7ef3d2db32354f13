import { XMLParser } from 'fast-xml-parser';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse as parsePlist } from 'plist';
import { ROOT } from '../../../scripts/native/project';

export const RELEASE_PLIST_PATH = 'ios/Semblante/Info.plist';
export const DEBUG_PLIST_PATH = 'ios/Semblante/Info-Debug.plist';
export const ANDROID_SOURCE_DIRECTORY = 'android/app/src';
export const ANDROID_MANIFEST_PATH = `${ANDROID_SOURCE_DIRECTORY}/main/AndroidManifest.xml`;

// Created by CocoaPods, Xcode or Gradle on a machine that has built the app.
const GENERATED_ENTRY = /^(Pods|build|DerivedData|xcuserdata|\..*)$/;
const REPEATED_ELEMENTS = ['uses-permission', 'exclude', 'certificates', 'domain'];

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (name, _path, _isLeaf, isAttribute) => !isAttribute && REPEATED_ELEMENTS.includes(name),
});

// Every `path` and `directory` parameter is relative to the project root.

export const fileExists = (path: string) => existsSync(join(ROOT, path));

export const readText = (path: string) => readFileSync(join(ROOT, path), 'utf8');

export const readPlist = (path: string) => parsePlist(readText(path));

export const readXml = (path: string) => xmlParser.parse(readText(path));

export const readAndroidManifest = () => readXml(ANDROID_MANIFEST_PATH).manifest;

export function listSourceFiles(directory: string): string[] {
  return readdirSync(join(ROOT, directory), { withFileTypes: true })
    .filter(entry => !GENERATED_ENTRY.test(entry.name))
    .flatMap(entry => {
      const path = `${directory}/${entry.name}`;
      return entry.isDirectory() ? listSourceFiles(path) : [path];
    });
}

/** Returns the first capture group of each match of `pattern` in the file at `path`. */
export function findMatches(path: string, pattern: RegExp): string[] {
  return [...readText(path).matchAll(pattern)].map(match => match[1]);
}
