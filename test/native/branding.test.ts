import { basename, join } from 'node:path';
import sharp from 'sharp';
import { displayName, name as componentName } from '../../app.json';
import { artworkTexts } from '../../scripts/icons/artwork';
import { ROOT } from '../../scripts/native/project';
import { fonts } from '../../src/config/theme';
import {
  ANDROID_SOURCE_DIRECTORY,
  fileExists,
  findMatches,
  listSourceFiles,
  readPlist,
  readText,
  readXml,
  RELEASE_PLIST_PATH,
} from './support/projectFiles';
import { getBuildPhaseFileNames, getBuildSettingValues } from './support/xcodeProject';

const TEMPLATE_NAME = /hello ?(world|app)|org\.reactjs|projectname/i;
// The icon library's pod copies this font into the app.
const ICON_FONT = 'MaterialDesignIcons.ttf';

describe('name', () => {
  test("no native file has the React Native template's name in its path or contents", () => {
    const paths = [...listSourceFiles('ios'), ...listSourceFiles('android')];
    const matchingPaths = paths.filter(path => TEMPLATE_NAME.test(`${path}\n${readText(path)}`));
    expect(matchingPaths).toEqual([]);
  });

  test("iOS shows app.json's displayName", () => {
    expect(readPlist(RELEASE_PLIST_PATH).CFBundleDisplayName).toBe(displayName);
  });

  test("Android shows app.json's displayName", () => {
    const { resources } = readXml(`${ANDROID_SOURCE_DIRECTORY}/main/res/values/strings.xml`);
    expect(resources.string).toMatchObject({ name: 'app_name', '#text': displayName });
  });

  test.each(['Debug', 'Release'])('the iOS %s bundle id is app.semblante', configurationName => {
    const bundleIds = getBuildSettingValues(configurationName, 'PRODUCT_BUNDLE_IDENTIFIER');
    expect(bundleIds).toEqual(['app.semblante']);
  });

  test.each([
    ['ios/Semblante/SceneDelegate.swift', /withModuleName: "(\w+)"/g],
    [
      `${ANDROID_SOURCE_DIRECTORY}/main/java/app/semblante/MainActivity.kt`,
      /getMainComponentName\(\).*"(\w+)"/g,
    ],
  ])('%s starts the component that index.js registers', (path, pattern) => {
    expect(findMatches(path, pattern)).toEqual([componentName]);
  });
});

describe('icons', () => {
  test.each(Object.entries(artworkTexts()))('%s matches `npm run icons`', (path, expectedText) => {
    expect(readText(path)).toBe(expectedText);
  });

  test('the App Store icon is an opaque 1024 px square', async () => {
    const iconPath = join(ROOT, 'ios/Semblante/Images.xcassets/AppIcon.appiconset/AppIcon.png');
    const metadata = await sharp(iconPath).metadata();
    expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });
});

describe('fonts', () => {
  const fontPaths = findMatches('android/app/build.gradle', /from "\.\.\/\.\.\/(.+\.ttf)"/g);
  const fontFileNames = fontPaths.map(path => basename(path));

  test.each(fontPaths)('Gradle copies an existing file: %s', path => {
    expect(fileExists(path)).toBe(true);
  });

  test("Gradle renames the font files to the theme's family names", () => {
    const [, pattern, replacement] = /rename '(.+)', '(.+)'/.exec(
      readText('android/app/build.gradle'),
    )!;
    const assetNames = fontFileNames.map(name => name.replace(new RegExp(pattern), replacement));
    const expectedNames = Object.values(fonts).map(family => `${family}.ttf`);
    expect(assetNames.sort()).toEqual(expectedNames.sort());
  });

  test.each(fontFileNames)('Xcode copies %s into the app', fileName => {
    expect(getBuildPhaseFileNames('PBXResourcesBuildPhase')).toContain(fileName);
  });

  test('the plist registers the text fonts and the icon font', () => {
    expect(readPlist(RELEASE_PLIST_PATH).UIAppFonts).toEqual([...fontFileNames, ICON_FONT]);
  });
});
