import { basename, dirname } from 'node:path';
import {
  ANDROID_SOURCE_DIRECTORY,
  fileExists,
  findMatches,
  listSourceFiles,
  readAndroidManifest,
  readText,
  readXml,
} from './support/projectFiles';

const MAIN_DIRECTORY = `${ANDROID_SOURCE_DIRECTORY}/main`;
const DETECTOR_PROPERTIES_PATH =
  'node_modules/react-native-vision-camera-face-detector/android/gradle.properties';

const manifest = readAndroidManifest();
const xmlPaths = listSourceFiles(ANDROID_SOURCE_DIRECTORY).filter(path => path.endsWith('.xml'));

/** Returns the resources that the file at `path` defines, such as "color/ground". */
function listDefinedResources(path: string): string[] {
  const [resourceType] = basename(dirname(path)).split('-');
  if (resourceType !== 'values') return [`${resourceType}/${basename(path, '.xml')}`];
  const definitions = readText(path).matchAll(/<(color|string|style) name="(\w+)"/g);
  return [...definitions].map(([, type, name]) => `${type}/${name}`);
}

function listLibraryPermissions(): string[] {
  return Object.keys(JSON.parse(readText('package.json')).dependencies)
    .map(packageName => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
    .filter(fileExists)
    .flatMap(path => readXml(path).manifest['uses-permission'] ?? [])
    .map(permission => permission['android:name']);
}

/** Applies the manifest merger's add and remove rules to the npm libraries' permissions. */
function listMergedPermissions(): string[] {
  const permissionNames = new Set(listLibraryPermissions());
  for (const permission of manifest['uses-permission']) {
    if (permission['tools:node'] === 'remove') permissionNames.delete(permission['android:name']);
    else permissionNames.add(permission['android:name']);
  }
  return [...permissionNames].sort();
}

describe('references', () => {
  const definedResources = xmlPaths.flatMap(listDefinedResources);
  const referencedResources = new Set(xmlPaths.flatMap(path => findMatches(path, /@(\w+\/\w+)/g)));

  test.each([...referencedResources])('the resource @%s is defined', resource => {
    expect(definedResources).toContain(resource);
  });

  test.each([manifest.application['android:name'], manifest.application.activity['android:name']])(
    'the class %s has a source file',
    relativeClassName => {
      const classPath = `app.semblante${relativeClassName}`.replaceAll('.', '/');
      expect(fileExists(`${MAIN_DIRECTORY}/java/${classPath}.kt`)).toBe(true);
    },
  );
});

describe('permissions', () => {
  test('the app and its npm libraries request only the permissions in use', () => {
    expect(listMergedPermissions()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])('%s ends at API 28', name => {
    expect(manifest['uses-permission']).toContainEqual({
      'android:name': `android.permission.${name}`,
      'android:maxSdkVersion': '28',
      'tools:node': 'replace',
    });
  });
});

describe('backups', () => {
  test('the manifest disables backups', () => {
    expect(manifest.application).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes every storage domain', mode => {
    const rules = readXml(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`);
    const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
    const expectedExclusions = domains.map(domain => ({ domain, path: '.' }));
    expect(rules['data-extraction-rules'][mode]).toEqual({ exclude: expectedExclusions });
  });
});

test("minSdkVersion is the face detector's minimum", () => {
  const [minimumVersion] = findMatches(DETECTOR_PROPERTIES_PATH, /minSdkVersion=(\d+)/g);
  expect(findMatches('android/build.gradle', /minSdkVersion = (\d+)/g)).toEqual([minimumVersion]);
});

test('no build type is assigned the debug signing key', () => {
  const signingConfigNames = findMatches('android/app/build.gradle', /signingConfigs\.(\w+)/g);
  expect(signingConfigNames).toEqual(['release']);
});
