import { join } from 'node:path';
import xcode from 'xcode';
import { ROOT } from '../../../scripts/native/project';

export const XCODE_PROJECT_PATH = 'ios/Semblante.xcodeproj/project.pbxproj';

const { objects } = xcode.project(join(ROOT, XCODE_PROJECT_PATH)).parseSync().hash.project;

export const stripQuotes = (value: string | number) => String(value).replaceAll('"', '');

// The parser stores the comment after each object id under the key `<id>_comment`.
const isObjectId = (key: string) => !key.endsWith('_comment');

export function getAllObjectIds(): string[] {
  return Object.values<object>(objects).flatMap(Object.keys).filter(isObjectId);
}

export function getObjects(isa: string) {
  return Object.keys(objects[isa])
    .filter(isObjectId)
    .map(id => objects[isa][id]);
}

/** Returns each value of `settingName` in the project's and the target's `configurationName`. */
export function getBuildSettingValues(configurationName: string, settingName: string): string[] {
  return getObjects('XCBuildConfiguration')
    .filter(({ name, buildSettings }) => name === configurationName && settingName in buildSettings)
    .map(({ buildSettings }) => stripQuotes(buildSettings[settingName]));
}

export function getBuildPhaseFileNames(isa: string): string[] {
  const [buildPhase] = getObjects(isa);
  return buildPhase.files.map(({ value: buildFileId }) => {
    const { fileRef } = objects.PBXBuildFile[buildFileId];
    const file = objects.PBXFileReference[fileRef] ?? objects.PBXVariantGroup[fileRef];
    return stripQuotes(file.name);
  });
}
