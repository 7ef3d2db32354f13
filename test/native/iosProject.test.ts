import { basename, dirname } from 'node:path';
import {
  fileExists,
  findMatches,
  listSourceFiles,
  readPlist,
  readText,
  RELEASE_PLIST_PATH,
} from './support/projectFiles';
import {
  getAllObjectIds,
  getBuildPhaseFileNames,
  getBuildSettingValues,
  getObjects,
  stripQuotes,
  XCODE_PROJECT_PATH,
} from './support/xcodeProject';

const LANGUAGES = ['en', 'es', 'pt'];
const ASSET_CATALOG = 'ios/Semblante/Images.xcassets';
const DETECTOR_PODSPEC_PATH =
  'node_modules/react-native-vision-camera-face-detector/VisionCameraFaceDetector.podspec';
const PROMPT_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const infoPlist = readPlist(RELEASE_PLIST_PATH);

function readPrompt(language: string, key: string): string {
  const stringsPath = `ios/Semblante/${language}.lproj/InfoPlist.strings`;
  const [prompt] = findMatches(stringsPath, new RegExp(`^"${key}" = "([^"]+)";$`, 'gm'));
  return prompt;
}

describe('Xcode project', () => {
  test('defines every object id that it references', () => {
    const referencedIds = findMatches(XCODE_PROJECT_PATH, /\b([\dA-F]{24})\b/g);
    expect(new Set(referencedIds)).toEqual(new Set(getAllObjectIds()));
  });

  // `pod install` creates the files under "Target Support Files".
  const referencedPaths = getObjects('PBXFileReference')
    .filter(reference => stripQuotes(reference.sourceTree) === '<group>')
    .map(reference => stripQuotes(reference.path))
    .filter(path => !path.startsWith('Target Support Files/'));

  test.each(referencedPaths)('references an existing file: %s', path => {
    expect(fileExists(`ios/${path}`)).toBe(true);
  });

  test('compiles every Swift file', () => {
    const swiftPaths = listSourceFiles('ios').filter(path => path.endsWith('.swift'));
    const expectedNames = swiftPaths.map(path => basename(path));
    expect(getBuildPhaseFileNames('PBXSourcesBuildPhase').sort()).toEqual(expectedNames.sort());
  });

  test.each(['Images.xcassets', 'InfoPlist.strings', 'PrivacyInfo.xcprivacy'])(
    'copies %s into the app',
    fileName => {
      expect(getBuildPhaseFileNames('PBXResourcesBuildPhase')).toContain(fileName);
    },
  );
});

describe("the face detector's minimum iOS version", () => {
  const [minimumVersion] = findMatches(DETECTOR_PODSPEC_PATH, /:ios => '([\d.]+)'/g);

  test.each(['Debug', 'Release'])('is the %s deployment target', configurationName => {
    const versions = getBuildSettingValues(configurationName, 'IPHONEOS_DEPLOYMENT_TARGET');
    expect(versions).toEqual([minimumVersion, minimumVersion]);
  });

  test("is the Podfile's platform version", () => {
    expect(readText('ios/Podfile')).toContain(`minimum_ios = '${minimumVersion}'`);
  });
});

describe('permissions', () => {
  test('the Podfile sets up only the camera permission', () => {
    expect(findMatches('ios/Podfile', /^setup_permissions\((.+)\)$/gm)).toEqual(["['Camera']"]);
  });

  test('the plist has prompts for the camera and the photo library only', () => {
    const promptKeys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));
    expect(promptKeys).toEqual(PROMPT_KEYS);
  });

  test.each(PROMPT_KEYS)('%s has a distinct text in each language', key => {
    const prompts = LANGUAGES.map(language => readPrompt(language, key));
    expect(prompts).not.toContain(undefined);
    expect(new Set(prompts).size).toBe(LANGUAGES.length);
  });

  test.each(PROMPT_KEYS)('%s falls back to the English text', key => {
    expect(infoPlist[key]).toBe(readPrompt('en', key));
  });
});

test.each(LANGUAGES)('the plist and the project declare the language %s', language => {
  const [project] = getObjects('PBXProject');
  expect(infoPlist.CFBundleLocalizations).toContain(language);
  expect(project.knownRegions).toContain(language);
});

describe('privacy', () => {
  test.each(['UIFileSharingEnabled', 'LSSupportsOpeningDocumentsInPlace'])(
    'the plist does not expose the Documents directory through %s',
    key => {
      expect(infoPlist).not.toHaveProperty(key);
    },
  );

  test("the plist keeps async-storage's default exclusion from backups", () => {
    expect(infoPlist).not.toHaveProperty('RCTAsyncStorageExcludeFromBackup');
  });

  const privacyManifest = readPlist('ios/Semblante/PrivacyInfo.xcprivacy');

  test('the privacy manifest declares no tracking', () => {
    expect(privacyManifest.NSPrivacyTracking).toBe(false);
  });

  test.each(['Health', 'PhotosorVideos'])('the privacy manifest declares %s data', dataType => {
    expect(privacyManifest.NSPrivacyCollectedDataTypes).toContainEqual(
      expect.objectContaining({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
      }),
    );
  });
});

describe('asset catalog', () => {
  const { UIColorName, UIImageName } = infoPlist.UILaunchScreen;
  const [iconName] = getBuildSettingValues('Release', 'ASSETCATALOG_COMPILER_APPICON_NAME');

  test.each([`${UIColorName}.colorset`, `${UIImageName}.imageset`, `${iconName}.appiconset`])(
    'contains %s',
    assetName => {
      expect(fileExists(`${ASSET_CATALOG}/${assetName}/Contents.json`)).toBe(true);
    },
  );

  function listImagePaths(contentsPath: string): string[] {
    const { images = [] } = JSON.parse(readText(contentsPath));
    return images.map(({ filename }) => `${dirname(contentsPath)}/${filename}`);
  }

  const contentsPaths = listSourceFiles(ASSET_CATALOG).filter(path => path.endsWith('.json'));

  test.each(contentsPaths.flatMap(listImagePaths))('references an existing image: %s', path => {
    expect(fileExists(path)).toBe(true);
  });
});
